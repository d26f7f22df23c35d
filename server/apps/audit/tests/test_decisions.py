from apps.accounts.tests.factories import AdminFactory
from apps.audit.services import record_decision

URL = "/api/v1/admin/decisions"


def record_approval(editor, subject_label):
    record_decision(
        editor=editor, action="business_approved", subject_id="1", subject_label=subject_label
    )


def test_log_is_newest_first(editor, editor_client):
    record_approval(editor, "First")
    record_approval(editor, "Second")

    entries = editor_client.get(URL).json()["results"]

    assert [entry["subject_label"] for entry in entries] == ["Second", "First"]


def test_entry_outlives_its_editor(editor_client):
    former_editor = AdminFactory()
    record_approval(former_editor, "Lale")

    former_editor.delete()

    [entry] = editor_client.get(URL).json()["results"]
    assert entry["editor_name"] is None


def test_member_cannot_read_the_log(member_client):
    assert member_client.get(URL).status_code == 403
