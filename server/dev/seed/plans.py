from datetime import timedelta

from apps.billing.services import record_payment, request_upgrade, start_trial
from apps.businesses.models import Plan
from apps.common.city_time import get_city_today
from dev.seed.accounts import EDITOR_EMAIL, get_demo_user
from dev.seed.catalog import get_demo_id, load_records

PAID_PERIOD = timedelta(days=200)


def seed_plans() -> None:
    """Apply each business's `plan`. A business on trial has also asked for an invoice."""
    editor = get_demo_user(EDITOR_EMAIL)
    for key, record in load_records("businesses").items():
        business_id = get_demo_id(key)
        if record.get("plan") == Plan.PAID:
            paid_until = get_city_today() + PAID_PERIOD
            record_payment(business_id=business_id, editor=editor, paid_until=paid_until)
        elif record.get("plan") == Plan.TRIAL:
            start_trial(business_id=business_id)
            note = f"Yıllık fatura rica ederiz. Unvan: {record['name']} Gıda Ltd. Şti."
            request_upgrade(business_id=business_id, note=note)
