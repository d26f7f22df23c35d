"""A per-worker cache of rendered menus.

Each key holds everything that its value depends on, so an entry is never stale: a change produces
a new key, and the old entry is evicted in time. All tables of a venue share one entry, which is
the gzip stream up to the table label, the last value of the JSON object.
"""

import struct
import zlib
from functools import lru_cache
from typing import NamedTuple

from apps.common.renderers import encode_json
from apps.menus.selectors.content import build_menu_content
from apps.menus.selectors.public_menu import MenuHeader, build_public_menu

# An entry takes about 7 KB for 80 items.
MAX_CACHED_MENUS = 5000
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
# RFC 1951's final uncompressed block: its type, its length and the length's complement.
FINAL_BLOCK_HEADER = struct.Struct("<BHH")
# RFC 1952's trailer: the CRC-32 and the size of the uncompressed data.
GZIP_TRAILER = struct.Struct("<II")


class GzipPrefix(NamedTuple):
    compressed_data: bytes
    checksum: int
    uncompressed_size: int


def render_gzipped_menu(header: MenuHeader) -> bytes:
    """Return the `PublicMenu` for `header` as gzipped JSON."""
    prefix = _render_menu_prefix(header._replace(table_label=None))
    suffix = encode_json(header.table_label) + b"}"
    return b"".join(
        (
            prefix.compressed_data,
            FINAL_BLOCK_HEADER.pack(1, len(suffix), len(suffix) ^ 0xFFFF),
            suffix,
            GZIP_TRAILER.pack(
                zlib.crc32(suffix, prefix.checksum), prefix.uncompressed_size + len(suffix)
            ),
        )
    )


@lru_cache(maxsize=MAX_CACHED_MENUS)
def _render_menu_prefix(header: MenuHeader) -> GzipPrefix:
    menu = build_public_menu(header, build_menu_content(header.business_id))
    data = encode_json(menu).removesuffix(b"null}")
    compressor = zlib.compressobj(wbits=GZIP_WINDOW_BITS)
    compressed_data = compressor.compress(data) + compressor.flush(zlib.Z_SYNC_FLUSH)
    return GzipPrefix(compressed_data, zlib.crc32(data), len(data))
