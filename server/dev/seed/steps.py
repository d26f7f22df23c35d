"""The functions that build the demo city, in order."""

SEED_STEPS = [
    "dev.seed.accounts.seed_accounts",
    "dev.seed.businesses.seed_businesses",
    "dev.seed.plans.seed_plans",
    "dev.seed.menus.seed_menus",
    "dev.seed.demo_cafe.seed_demo_cafe",
    "dev.seed.places.seed_places",
    "dev.seed.follows.seed_follows",
    "dev.seed.publications.seed_events",
    "dev.seed.publications.seed_campaigns",
    "dev.seed.publications.seed_stories",
    "dev.seed.places.seed_guides",
    "dev.seed.follows.seed_favourites",
    "dev.seed.loyalty.seed_loyalty",
    "dev.seed.contests.seed_contest",
    "dev.seed.reviews.seed_reviews",
    "dev.seed.taps.seed_taps",
    "dev.seed.notifications.seed_weekly_pins",
    "dev.seed.notifications.seed_inbox",
]
