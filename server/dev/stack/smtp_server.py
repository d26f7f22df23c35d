from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller

from dev.stack.processes import DEFAULT_TIMEOUT_SECONDS, LOOPBACK_HOST, find_free_port


class SmtpServer:
    """A loopback SMTP server that keeps what it receives, also across a restart."""

    def __init__(self) -> None:
        self.port = find_free_port()
        self._contents_by_recipient: dict[str, list[bytes]] = {}
        self._controller: Controller | None = None

    def start(self) -> None:
        if self._controller is None:
            self._controller = Controller(
                self, LOOPBACK_HOST, self.port, ready_timeout=DEFAULT_TIMEOUT_SECONDS
            )
            self._controller.start()

    def stop(self) -> None:
        if self._controller:
            self._controller.stop()
            self._controller = None

    def list_messages(self, recipient: str) -> list[EmailMessage]:
        contents = self._contents_by_recipient.get(recipient, [])
        return [message_from_bytes(content, policy=policy.default) for content in contents]

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        self._contents_by_recipient.setdefault(envelope.rcpt_tos[0], []).append(envelope.content)
        return "250 OK"
