from apps.businesses.models import Business, BusinessCategory
from apps.search_index.documents import DocumentType, SearchDocument
from apps.search_index.services import index_documents, remove_documents

# The words that people search a category by, in both languages.
CATEGORY_KEYWORDS: dict[str, str] = {
    BusinessCategory.CAFE: "kafe kahve cafe coffee",
    BusinessCategory.RESTAURANT: "restoran lokanta restaurant",
    BusinessCategory.BAKERY: "fırın pastane bakery",
    BusinessCategory.FAST_FOOD: "büfe hızlı yemek fast food",
    BusinessCategory.BAR: "bar pub",
    BusinessCategory.SHOP: "mağaza dükkân shop store",
    BusinessCategory.BEAUTY: "güzellik bakım beauty",
    BusinessCategory.CULTURE: "kültür sanat culture art",
    BusinessCategory.SPORT: "spor sport",
    BusinessCategory.SERVICES: "hizmet services",
}


def update_search_index(business: Business) -> None:
    """Index `business` while it is listed, and remove it otherwise."""
    if not business.is_listed:
        remove_documents(DocumentType.VENUE, [business.id])
        return
    document = SearchDocument(
        type=DocumentType.VENUE,
        id=business.id,
        title=business.name,
        keywords=" ".join(
            (CATEGORY_KEYWORDS[business.category], business.district, business.description)
        ),
        lat=business.lat,
        lng=business.lng,
    )
    index_documents([document])
