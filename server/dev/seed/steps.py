"""The functions that build the demo city, in order."""

SEED_STEPS = [
    "dev.seed.accounts.seed_accounts",
    "dev.seed.businesses.seed_businesses",
    "dev.seed.menus.seed_menus",
]
