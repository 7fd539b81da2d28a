mod password_reset;
mod rate_limits;
mod sessions;
mod two_factor;
mod two_factor_limits;
