"""Run an SMTP server for an end-to-end test.

Prints its port, then reads one address per line from standard input. For each, it prints the
messages that the address has received as one line of JSON.
"""

import json
import sys
from email.message import EmailMessage
from typing import Any

from dev.stack.smtp_server import SmtpServer


def serialize_message(message: EmailMessage) -> dict[str, Any]:
    return {
        "headers": dict(message.items()),
        "bodies": {part.get_content_type(): part.get_content() for part in message.iter_parts()},
    }


def write_json_line(value: object) -> None:
    sys.stdout.write(f"{json.dumps(value)}\n")
    sys.stdout.flush()


def main() -> None:
    server = SmtpServer()
    server.start()
    write_json_line(server.port)
    for line in sys.stdin:
        messages = server.list_messages(line.strip())
        write_json_line([serialize_message(message) for message in messages])
    server.stop()


main()
