use std::io;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::sync::mpsc::{UnboundedReceiver, UnboundedSender, unbounded_channel};
use url::Url;

use crate::bind_listener;

/// A loopback SMTP server that accepts every message.
pub struct SmtpListener {
    pub url: Url,
    messages: UnboundedReceiver<String>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let (listener, address) = bind_listener().await;
        let (sender, messages) = unbounded_channel();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, sender.clone()));
            }
        });
        Self {
            url: format!("smtp://{address}").parse().unwrap(),
            messages,
        }
    }

    /// Returns the oldest unread message, with its headers.
    pub fn take_message(&mut self) -> String {
        self.messages.try_recv().expect("no message was received")
    }
}

async fn serve_connection(stream: TcpStream, sender: UnboundedSender<String>) -> io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command == "DATA" {
            writer.write_all(b"354 Start mail input\r\n").await?;
            let mut message_lines = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message_lines.push(line);
            }
            sender
                .send(message_lines.join("\n"))
                .map_err(io::Error::other)?;
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
