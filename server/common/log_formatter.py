import logging
import re
import traceback
from types import TracebackType

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)

# Django, Daphne and Celery quote request paths and exception values in their own messages.
REDACTIONS = [
    # Celery appends the arguments of a task message that it cannot handle.
    (re.compile(r"(contents of the message|message body|body:).*", re.DOTALL), "[task message]"),
    (re.compile(r"\?\S+"), "?[query]"),
    (re.compile(r"(/devices/)(?!<)[^/\n]+"), r"\1[code]"),
    (re.compile(r"(/tiles/)(?!<)\S+"), r"\1[tile]"),
    (re.compile(r"[^\s@'\"<(]+@[^\s'\">)]+"), "[address]"),
    (re.compile(r"\b(\w+(?:Error|Exception|Refused))\(.*\)"), r"\1([message])"),
]


class RedactingFormatter(logging.Formatter):
    """Keeps search text, positions, device codes and mail addresses out of the log."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached a traceback that holds exception messages.
        record.exc_text = None
        return super().format(record)

    def formatMessage(self, record: logging.LogRecord) -> str:  # noqa: N802
        for pattern, replacement in REDACTIONS:
            record.message = pattern.sub(replacement, record.message)
        return super().formatMessage(record)

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802
        """Format the frames and type of each chained exception. A message can quote any input."""
        chain: list[BaseException] = []
        error = ei[1]
        while error is not None and error not in chain:
            chain.append(error)
            error = error.__cause__ or error.__context__
        return "\n".join(_format_frames(error) for error in reversed(chain))


def _format_frames(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    error_type = type(error)
    return f"Traceback:\n{frames}{error_type.__module__}.{error_type.__qualname__}"
