"""Parses an allergen cell. A word that is not understood is an error, never a guess."""

import re
import unicodedata
from functools import lru_cache

from apps.common.text import split_folded_words
from apps.menus.choices import Allergen
from apps.spreadsheets.tables import TableError

# All phrases are folded: lowercase, without Turkish letters or punctuation.
PHRASES_BY_ALLERGEN = {
    Allergen.GLUTEN: "gluten, gluten iceren tahillar, cereals containing gluten, bugday, "
    "bugday unu, un, galeta unu, yulaf sutu, oat milk, flour, "
    "arpa, cavdar, yulaf, bulgur, irmik, wheat, barley, rye, oat, oats, spelt",
    Allergen.CRUSTACEANS: "kabuklular, karides, yengec, istakoz, kerevit, crustacean, "
    "crustaceans, shrimp, prawn, prawns, crab, lobster, shellfish, kabuklu deniz urunleri",
    Allergen.EGGS: "yumurta, egg, eggs",
    Allergen.FISH: "balik, hamsi, somon, ton baligi, ancuez, fish, anchovy, salmon, tuna",
    Allergen.PEANUTS: "yer fistigi, yerfistigi, yer fistik, fistik yer, peanut, peanuts, "
    "groundnut, groundnuts, nut, nuts, kuruyemis, kuru yemis, kuruyemisler",
    Allergen.SOY: "soya, soya fasulyesi, soya sosu, soya sutu, soya lesitini, soy, soy milk, "
    "soy sauce, soybean, soybeans",
    Allergen.MILK: "sut, inek sutu, laktoz, peynir, yogurt, tereyagi, tereyag, krema, kaymak, "
    "kasar, milk, dairy, lactose, cheese, butter, cream, yoghurt",
    Allergen.TREE_NUTS: "sert kabuklu meyveler, sert kabuklu meyve, sert kabuklu yemisler, "
    "sert kabuklu yemis, sert kabuklular, kabuklu yemis, kabuklu yemisler, agac yemisleri, "
    "findik, ceviz, badem, kaju, antep fistigi, antepfistigi, antep fistik, fistik antep, "
    "sam fistigi, cam fistigi, pikan, pikan cevizi, makademya, badem sutu, tree nut, tree nuts, "
    "treenuts, hazelnut, hazelnuts, walnut, walnuts, almond, almonds, almond milk, cashew, "
    "cashews, pistachio, pistachios, pecan, pecans, macadamia, pine nuts, brazil nuts, "
    "nut, nuts, kuruyemis, kuru yemis, kuruyemisler",
    Allergen.CELERY: "kereviz, celery, celeriac",
    Allergen.MUSTARD: "hardal, mustard",
    Allergen.SESAME: "susam, susam tohumu, tahin, sesame, sesame seeds, tahini",
    Allergen.SULPHITES: "sulfit, sulfitler, kukurt dioksit, sulphite, sulphites, sulfite, "
    "sulfites, sulphur dioxide, sulfur dioxide",
    Allergen.LUPIN: "aci bakla, acibakla, lupen, lupin, lupine",
    Allergen.MOLLUSCS: "yumusakcalar, yumusakca, midye, kalamar, ahtapot, istiridye, mollusc, "
    "molluscs, mollusk, mollusks, mussel, mussels, squid, octopus, oyster, oysters, shellfish, "
    "kabuklu deniz urunleri",
}
# Each of these names different allergens in different kitchens, so the owner must choose.
AMBIGUOUS_CODE_BY_PHRASE = {
    "fistik": "ambiguous_nut",
    "deniz urunleri": "ambiguous_seafood",
    "deniz urunu": "ambiguous_seafood",
    "seafood": "ambiguous_seafood",
}
ALTERNATIVES_BY_CODE = {
    "ambiguous_nut": "'yer fıstığı' (peanuts) or 'Antep fıstığı' (pistachios)",
    "ambiguous_seafood": "'balık' (fish), 'kabuklular' (crustaceans) or 'yumuşakçalar' (molluscs)",
}
FILLER_WORDS = {
    *("ve", "ile", "icerir", "icerebilir", "urunleri", "urunu", "eser", "miktarda"),
    *("and", "contains", "contain", "may", "products", "traces", "of"),
}
NONE_PHRASES = {
    *(
        "yok",
        "yoktur",
        "hayir",
        "hicbiri",
        "icermez",
        "alerjen yok",
        "alerjen icermez",
        "alerjensiz",
    ),
    *("none", "no allergens", "allergen free"),
}
# A cell without words, such as "-" or "?", is undeclared too.
UNDECLARED_PHRASES = {
    *("", "bilinmiyor", "belirtilmedi", "belirtilmemis", "bilgi yok", "alerjen bilgisi yok"),
    *("alerjen belirtilmemis", "allergens not declared"),
    *("unknown", "not declared", "n a", "na", "null"),
}
LIST_SEPARATOR_PATTERN = re.compile(r"[,;/|+&\n]")
MAX_PHRASE_WORD_COUNT = 3


def _index_allergens_by_phrase() -> dict[str, set[Allergen]]:
    allergens_by_phrase: dict[str, set[Allergen]] = {}
    for allergen, phrases in PHRASES_BY_ALLERGEN.items():
        for phrase in phrases.split(", "):
            allergens_by_phrase.setdefault(phrase, set()).add(allergen)
    return allergens_by_phrase


ALLERGENS_BY_PHRASE = _index_allergens_by_phrase()


def parse_allergens(text: str) -> list[str] | None:
    """Return the allergen codes in `text`: [] if it declares none, None if it declares nothing."""
    # Folding drops symbols, which would turn "süt 🥜" into milk alone.
    if any(unicodedata.category(character) == "So" for character in text):
        raise _build_unknown_allergen_error(text)
    phrase = " ".join(split_folded_words(text))
    if phrase in UNDECLARED_PHRASES:
        return None
    if phrase in NONE_PHRASES:
        return []
    allergens: set[Allergen] = set()
    for entry in LIST_SEPARATOR_PATTERN.split(text):
        allergens |= _parse_entry(entry.strip())
    if not allergens:
        raise _build_unknown_allergen_error(text)
    return [allergen.value for allergen in Allergen if allergen in allergens]


def parse_allergens_with_traces(text: str, trace_text: str) -> list[str] | None:
    """Return the allergens of both cells. A trace excludes a size just as an ingredient does."""
    allergens, traces = parse_allergens(text), parse_allergens(trace_text)
    if not traces:
        return allergens
    if allergens is None:
        message = f"The row lists the traces {trace_text!r} but does not declare its allergens."
        raise TableError("traces_without_allergens", message, value=trace_text)
    return [allergen.value for allergen in Allergen if allergen in allergens + traces]


@lru_cache(maxsize=256)
def _parse_entry(entry: str) -> frozenset[Allergen]:
    """Return the allergens of one list entry, matching the longest phrase first."""
    words = split_folded_words(entry)
    allergens: set[Allergen] = set()
    while words:
        for word_count in range(MAX_PHRASE_WORD_COUNT, 0, -1):
            phrase = " ".join(words[:word_count])
            if code := AMBIGUOUS_CODE_BY_PHRASE.get(phrase):
                message = (
                    f"The allergen {entry!r} is ambiguous. Write {ALTERNATIVES_BY_CODE[code]}."
                )
                raise TableError(code, message, value=entry)
            if phrase in ALLERGENS_BY_PHRASE or phrase in FILLER_WORDS:
                allergens |= ALLERGENS_BY_PHRASE.get(phrase, set())
                words = words[word_count:]
                break
        else:
            raise _build_unknown_allergen_error(entry)
    return frozenset(allergens)


def _build_unknown_allergen_error(text: str) -> TableError:
    return TableError("unknown_allergen", f"{text!r} is not one of the 14 allergens.", value=text)
