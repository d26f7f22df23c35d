from apps.accounts.models import Role, User
from apps.common.interests import Interest

MEMBER_EMAIL = "member@damga.test"
OWNER_EMAIL = "owner@damga.test"
CASHIER_EMAIL = "cashier@damga.test"
EDITOR_EMAIL = "editor@damga.test"

RESIDENT_EMAIL_DOMAIN = "residents.damga.test"
RESIDENT_COUNT = 60
FIRST_NAMES = (
    "Elif Mert Zeynep Can Defne Emre Ayşe Burak İrem Kerem Selin Onur Melis Barış Ceren "
    "Umut Gizem Tolga Nazlı Ozan"
)
LAST_NAMES = "Yılmaz Kaya Demir Şahin Çelik Öztürk Aydın Arslan Doğan Kılıç Koç Erdem Güneş"


def seed_accounts() -> None:
    User.objects.create(
        email=MEMBER_EMAIL,
        display_name="Deniz Aksoy",
        interests=[Interest.COFFEE, Interest.LOCAL_FOOD, Interest.MUSIC, Interest.HISTORY],
    )
    User.objects.create(email=OWNER_EMAIL, display_name="Nermin Tekin")
    User.objects.create(email=CASHIER_EMAIL, display_name="Efe Karaca")
    User.objects.create(email=EDITOR_EMAIL, display_name="Sevgi Uçar", role=Role.ADMIN)
    first_names, last_names = FIRST_NAMES.split(), LAST_NAMES.split()
    User.objects.bulk_create(
        User(
            email=f"resident{index:02}@{RESIDENT_EMAIL_DOMAIN}",
            display_name=(
                f"{first_names[index % len(first_names)]} {last_names[index % len(last_names)]}"
            ),
        )
        for index in range(RESIDENT_COUNT)
    )


def get_demo_user(email: str) -> User:
    return User.objects.get(email=email)


def list_residents() -> list[User]:
    """Return the invented members who write reviews, follow venues and collect stamps."""
    return list(User.objects.filter(email__endswith=RESIDENT_EMAIL_DOMAIN).order_by("email"))
