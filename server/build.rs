fn main() {
    // `sqlx::migrate!` embeds the directory, so a new file must trigger a rebuild.
    println!("cargo:rerun-if-changed=migrations");
}
