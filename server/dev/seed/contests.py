import random
from datetime import timedelta

from apps.common.city_time import get_city_today, get_day_start
from apps.common.codes import generate_id
from apps.contests.schemas import Question
from apps.contests.services.entries import submit_entry
from apps.contests.services.pledges import create_pledge
from apps.contests.services.seasons import create_season, publish_season
from dev.seed.accounts import EDITOR_EMAIL, get_demo_user, list_residents
from dev.seed.businesses import DEMO_CAFE_KEY, get_demo_business

ENTRANT_COUNT = 36
CORRECT_ANSWER_PROBABILITY = 0.7

QUESTIONS: list[Question] = [
    {
        "text": "Eskişehir’in ortasından hangi akarsu geçer?",
        "options": ["Kızılırmak", "Porsuk Çayı", "Meriç", "Gediz"],
        "correct_index": 1,
    },
    {
        "text": "“Beyaz altın” diye anılan, şehrin simgesi olan taş hangisidir?",
        "options": ["Oltu taşı", "Traverten", "Lületaşı", "Akik"],
        "correct_index": 2,
    },
    {
        "text": "1961’de Eskişehir’de üretilen yerli otomobilin adı nedir?",
        "options": ["Devrim", "Anadol", "Murat", "Serçe"],
        "correct_index": 0,
    },
    {
        "text": "Kırım Tatarlarının şehre kazandırdığı lezzet hangisidir?",
        "options": ["Boyoz", "Kumru", "Cağ kebabı", "Çibörek"],
        "correct_index": 3,
    },
    {
        "text": "Masal Şatosu hangi parktadır?",
        "options": ["Kentpark", "Sazova Parkı", "Şelale Park", "Kanlıkavak Parkı"],
        "correct_index": 1,
    },
]

REWARDS = {
    DEMO_CAFE_KEY: "İki kişilik kahve",
    "lale": "Bir kutu met helvası",
    "sahaf": "Eskişehir kartpostal seti",
}


def seed_contest() -> None:
    today_start = get_day_start(get_city_today())
    editor = get_demo_user(EDITOR_EMAIL)
    season = create_season(
        editor=editor,
        season_id="demoseason000000",
        title="Eskişehir’i ne kadar tanıyorsun?",
        description="Çarşıdan parklara, şehrin hikâyesinden beş soru. Hepsini bil, ödülünü al.",
        rules="Ödüller nakde çevrilemez ve başkasına devredilemez.",
        starts_at=today_start - timedelta(days=9),
        ends_at=today_start + timedelta(days=13, minutes=-1),
        questions=QUESTIONS,
    )
    for key, reward in REWARDS.items():
        create_pledge(
            business=get_demo_business(key),
            pledge_id=generate_id(),
            season_id=season.id,
            reward=reward,
        )
    publish_season(editor=editor, season_id=season.id)

    generator = random.Random(26)
    for resident in list_residents()[:ENTRANT_COUNT]:
        submit_entry(
            user=resident,
            season_id=season.id,
            questions_version=season.questions_version,
            answers=[_pick_answer(generator, question) for question in QUESTIONS],
        )


def _pick_answer(generator: random.Random, question: Question) -> int:
    if generator.random() < CORRECT_ANSWER_PROBABILITY:
        return question["correct_index"]
    return generator.randrange(len(question["options"]))
