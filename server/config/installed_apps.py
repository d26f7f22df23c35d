DOMAIN_APPS = [
    "apps.common",
    "apps.mail",
    "apps.accounts",
    "apps.uploads",
    "apps.notifications",
    "apps.audit",
    "apps.businesses",
    "apps.menus",
    "apps.meal_helper",
    "apps.search_index",
]
