import json

from tests.support.announcements import create_announcement, create_comment
from tests.support.conversations import get_class_conversation, send_message
from tests.support.council import propose_matter
from tests.support.events import create_event
from tests.support.factories import create_client_id
from tests.support.guardian import Guardian

CONTENT_TYPES = ["event", "announcement", "comment", "message", "councilMatter"]


def build_feedback_body(**fields):
    return {"clientId": create_client_id(), "text": "Fin app!", "appVersion": "1.0.0", **fields}


def build_report_body(target_type, target_id, **fields):
    return {"clientId": create_client_id(), "targetType": target_type, "targetId": target_id, **fields}


def post_report(guardian, target_type, target_id, **fields):
    return guardian.post("/reports", build_report_body(target_type, target_id, **fields))


def create_content(author, content_type, text):
    """Create an entity of `content_type` that 3A can read, and return it."""
    match content_type:
        case "event":
            return create_event(author, title=text)
        case "announcement":
            return create_announcement(author, text=text, poll={"options": ["Ja", "Nei"]})
        case "comment":
            return create_comment(author, create_event(author), text=text)
        case "message":
            return send_message(author, get_class_conversation(author), text)
        case "councilMatter":
            return propose_matter(author, title=text)


def invoke_operator(*arguments):
    return Guardian.app.test_cli_runner().invoke(args=["operator", *arguments], catch_exceptions=False)


def run_operator(*arguments):
    result = invoke_operator(*arguments)
    assert result.exit_code == 0, result.output
    return result.output


def list_operator_rows(*arguments):
    return [json.loads(line) for line in run_operator(*arguments).splitlines()]
