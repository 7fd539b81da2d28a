use tempfile::TempDir;

use crate::support::*;

#[test]
fn matches_the_committed_document() {
    let directory = TempDir::new().unwrap();

    let document = expect_success(&mut build_command(directory.path(), "openapi"));

    assert!(
        document == include_str!("../../openapi.json"),
        "server/openapi.json is stale; run `npm run generate:api`"
    );
}

#[test]
fn prints_the_document_without_a_database() {
    let directory = TempDir::new().unwrap();

    expect_success(&mut build_command(directory.path(), "openapi"));

    assert_eq!(directory.path().read_dir().unwrap().count(), 0);
}
