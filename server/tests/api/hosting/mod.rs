mod full_disk;
mod requests;
mod shutdown;
mod startup;
mod tls;
