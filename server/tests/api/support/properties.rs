use proptest::test_runner::{Config, RngSeed};

pub const PROPERTY_TEST_SEED: u64 = 20_260_115;

pub fn build_proptest_config() -> Config {
    Config {
        rng_seed: RngSeed::Fixed(PROPERTY_TEST_SEED),
        failure_persistence: None,
        ..Config::default()
    }
}
