use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{Error, Message, Result};
use tokio_tungstenite::{
    Connector, MaybeTlsStream, WebSocketStream, connect_async_tls_with_config,
};

use super::{ApiClient, WAIT_TIMEOUT};

/// A notification stream. Dropping it ends the connection without a close frame.
pub struct StreamClient(pub WebSocketStream<MaybeTlsStream<TcpStream>>);

impl ApiClient {
    pub async fn connect_stream(&self) -> Result<StreamClient> {
        let base_url = self.base_url.replacen("http", "ws", 1);
        let url = format!("{base_url}/notifications/stream");
        let connector = self.tls_config.clone().map(Connector::Rustls);
        let (socket, _) = connect_async_tls_with_config(url, None, false, connector).await?;
        Ok(StreamClient(socket))
    }

    pub async fn subscribe_after(&self, after_id: Option<i64>) -> Result<StreamClient> {
        let mut stream = self.connect_stream().await?;
        let frame = json!({ "type": "subscribe", "token": self.token, "afterId": after_id });
        stream.send_frame(frame).await?;
        Ok(stream)
    }

    /// Subscribes from now, and consumes `ready`.
    pub async fn open_live_stream(&self) -> StreamClient {
        let mut stream = self.subscribe_after(None).await.unwrap();
        stream.wait_for_frame("ready").await;
        stream
    }
}

impl StreamClient {
    pub async fn send_frame(&mut self, frame: Value) -> Result<()> {
        self.0.send(Message::text(frame.to_string())).await
    }

    /// Reports a close frame as `{type: "close", code}`.
    pub async fn try_receive_frame(&mut self) -> Result<Value> {
        loop {
            let message = tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await;
            match message
                .expect("timed out waiting for a frame")
                .ok_or(Error::ConnectionClosed)??
            {
                Message::Text(text) => return Ok(serde_json::from_str(&text).unwrap()),
                Message::Close(Some(frame)) => {
                    return Ok(json!({ "type": "close", "code": u16::from(frame.code) }));
                }
                _ => {}
            }
        }
    }

    pub async fn receive_frame(&mut self) -> Value {
        self.try_receive_frame().await.unwrap()
    }

    /// Skips frames of other types.
    pub async fn wait_for_frame(&mut self, frame_type: &str) -> Value {
        let search = async {
            loop {
                let frame = self.receive_frame().await;
                if frame["type"] == frame_type {
                    return frame;
                }
            }
        };
        tokio::time::timeout(WAIT_TIMEOUT, search)
            .await
            .expect(frame_type)
    }

    pub async fn wait_for_notification(&mut self) -> Value {
        self.wait_for_frame("notification").await["notification"].take()
    }

    /// Waits for the next notification and acknowledges it.
    pub async fn acknowledge_notification(&mut self) {
        let notification = self.wait_for_notification().await;
        self.send_frame(json!({ "type": "ack", "id": notification["id"] }))
            .await
            .unwrap();
    }
}
