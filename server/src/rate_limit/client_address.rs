use std::convert::Infallible;
use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv4Addr, Ipv6Addr, SocketAddr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest};

const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// The peer's IP address or, for a loopback peer, the one that it forwards as a reverse proxy.
#[derive(Clone, Copy)]
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    /// A subscriber can use any address of an IPv6 /64, so the prefix identifies the client.
    pub(super) fn to_network(self) -> IpAddr {
        match self.0 {
            IpAddr::V4(_) => self.0,
            IpAddr::V6(address) => (address & IPV6_PREFIX_MASK).into(),
        }
    }
}

impl From<&HttpRequest> for ClientAddress {
    fn from(request: &HttpRequest) -> Self {
        // A dual-stack listener reports an IPv4 peer as an IPv4-mapped IPv6 address.
        let peer = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| {
                peer.ip().to_canonical()
            });
        if peer.is_loopback() {
            Self(parse_forwarded_address(request).unwrap_or(peer))
        } else {
            Self(peer)
        }
    }
}

impl FromRequest for ClientAddress {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Ok(request.into()))
    }
}

/// Parses the last entry, which the proxy wrote. The client controls the bytes before it.
fn parse_forwarded_address(request: &HttpRequest) -> Option<IpAddr> {
    let header = request.headers().get_all(X_FORWARDED_FOR).next_back()?;
    let entry = header.as_bytes().rsplit(|&byte| byte == b',').next()?;
    let entry = str::from_utf8(entry).ok()?.trim();
    let address = entry
        .parse()
        .or_else(|_| entry.parse().map(|address: SocketAddr| address.ip()));
    Some(address.ok()?.to_canonical())
}

#[cfg(test)]
mod tests {
    use actix_web::test::TestRequest;

    use super::*;

    fn resolve_network(peer: &str, forwarded_headers: &[&str]) -> String {
        let mut request = TestRequest::default().peer_addr(peer.parse().unwrap());
        for header in forwarded_headers {
            request = request.append_header((X_FORWARDED_FOR, header.as_bytes()));
        }
        let address = ClientAddress::from(&request.to_http_request());
        address.to_network().to_string()
    }

    #[test]
    fn ignores_the_header_of_a_remote_peer() {
        assert_eq!(resolve_network("192.0.2.1:80", &["192.0.2.9"]), "192.0.2.1");
    }

    #[test]
    fn takes_the_last_entry_of_a_loopback_peer() {
        for headers in [
            &["192.0.2.1, 192.0.2.9"][..],
            &["192.0.2.1", "192.0.2.9"],
            &["ñ,192.0.2.9"],
            &["192.0.2.9:50000"],
        ] {
            assert_eq!(resolve_network("127.0.0.1:80", headers), "192.0.2.9");
        }
    }

    #[test]
    fn takes_the_peer_when_the_last_entry_is_invalid() {
        assert_eq!(
            resolve_network("127.0.0.1:80", &["192.0.2.1, unknown"]),
            "127.0.0.1"
        );
    }

    #[test]
    fn reduces_an_ipv6_address_to_its_prefix() {
        assert_eq!(
            resolve_network("[2001:db8:1:2:3:4:5:6]:80", &[]),
            "2001:db8:1:2::"
        );
    }

    #[test]
    fn keeps_an_ipv4_mapped_address_whole() {
        assert_eq!(resolve_network("[::ffff:192.0.2.1]:80", &[]), "192.0.2.1");
    }
}
