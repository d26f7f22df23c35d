"""A per-worker cache of rendered menus.

Each key holds everything that its value depends on, so an entry is never stale: a change produces
a new key, and the old entry is evicted in time.
"""

import gzip
from functools import lru_cache

from apps.common.renderers import encode_json
from apps.menus.selectors.content import build_menu_content
from apps.menus.selectors.public_menu import MenuHeader, build_public_menu

# An entry takes about 6 KB for 80 items.
MAX_CACHED_MENUS = 5000


@lru_cache(maxsize=MAX_CACHED_MENUS)
def render_gzipped_menu(header: MenuHeader) -> bytes:
    """Return the `PublicMenu` for `header` as gzipped JSON."""
    menu = build_public_menu(header, build_menu_content(header.business_id))
    return gzip.compress(encode_json(menu), compresslevel=6)
