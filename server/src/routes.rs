//! Every route of the API, grouped by the token that it demands.

use utoipa_actix_web::service_config::ServiceConfig;

use crate::auth::Access;
use crate::{
    auth, banners, brands, carts, categories, customers, dashboard, devices, documents, health,
    media, notifications, orders, products, push_messages, rates, settings, storefront, tickets,
    transfer,
};

/// Registers the routes of one access level. The router and the OpenAPI document both call this.
pub fn configure_routes(access: Access, config: &mut ServiceConfig) {
    match access {
        Access::Public => {
            auth::configure_public_routes(config);
            banners::configure_public_routes(config);
            health::configure_public_routes(config);
            media::configure_public_routes(config);
            notifications::configure_public_routes(config);
            storefront::configure_public_routes(config);
        }
        Access::Verification => auth::configure_verification_routes(config),
        Access::SignOut => auth::configure_sign_out_routes(config),
        Access::Customer => {
            auth::configure_customer_routes(config);
            carts::configure_customer_routes(config);
            devices::configure_customer_routes(config);
            documents::configure_customer_routes(config);
            notifications::configure_customer_routes(config);
            storefront::configure_customer_routes(config);
        }
        Access::StaffOrCustomer => documents::configure_staff_or_customer_routes(config),
        Access::Admin => {
            banners::configure_admin_routes(config);
            brands::configure_admin_routes(config);
            documents::configure_admin_routes(config);
            rates::configure_admin_routes(config);
            settings::configure_admin_routes(config);
            transfer::configure_admin_routes(config);
        }
        Access::Staff => {
            auth::configure_staff_routes(config);
            banners::configure_staff_routes(config);
            brands::configure_staff_routes(config);
            carts::configure_staff_routes(config);
            categories::configure_staff_routes(config);
            customers::configure_staff_routes(config);
            dashboard::configure_staff_routes(config);
            devices::configure_staff_routes(config);
            documents::configure_staff_routes(config);
            media::configure_staff_routes(config);
            notifications::configure_staff_routes(config);
            orders::configure_staff_routes(config);
            products::configure_staff_routes(config);
            push_messages::configure_staff_routes(config);
            rates::configure_staff_routes(config);
            settings::configure_staff_routes(config);
            tickets::configure_staff_routes(config);
        }
    }
}
