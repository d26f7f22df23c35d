from dev.settings import *

PUBLIC_BASE_URL = "https://damga.test"
MEDIA_URL = f"{PUBLIC_BASE_URL}/media/"
