from apps.common.localization import LocalizedText
from apps.menus.labels import ALLERGEN_NOTICE

TEXTS = {
    "open_in_app": LocalizedText("Uygulamada aç", "Open in the app"),
    "app_benefits": LocalizedText(
        "Damga topla, kampanyaları kaçırma.",
        "Collect stamps and never miss an offer.",
    ),
    "other_language": LocalizedText("English", "Türkçe"),
    "menu": LocalizedText("Menü", "Menu"),
    "sections": LocalizedText("Bölümler", "Sections"),
    "sold_out": LocalizedText("Tükendi", "Sold out"),
    "allergen_notice": ALLERGEN_NOTICE,
    "empty_menu_title": LocalizedText("Menü hazırlanıyor", "The menu is on its way"),
    "empty_menu_message": LocalizedText(
        "Bu mekân menüsünü henüz eklemedi. Personelden isteyebilirsin.",
        "This venue hasn't added its menu yet. Ask the staff for one.",
    ),
    "unknown_code_title": LocalizedText("Menü bulunamadı", "Menu not found"),
    "unknown_code_message": LocalizedText(
        "Bu kod Damga'daki bir menüye ait değil. QR kodun altındaki 8 karakteri yazarak "
        "yeniden dene.",
        "This code isn't a menu of this app. Try typing the 8 characters under the QR code.",
    ),
    "table_code": LocalizedText("Masa kodu", "Table code"),
    "see_menu": LocalizedText("Menüyü gör", "See the menu"),
    "unavailable_menu_title": LocalizedText("Menü şu an yayında değil", "This menu isn't live"),
    "unavailable_menu_message": LocalizedText(
        "Kod doğru ama mekânın sayfası şu an yayında değil. Menüyü personelden isteyebilirsin.",
        "The code is right, but the venue's page isn't public right now. Ask the staff for a menu.",
    ),
    "missing_page_title": LocalizedText("Bu sayfa artık yok", "This page is gone"),
    "missing_page_message": LocalizedText(
        "Kaldırılmış ya da süresi dolmuş olabilir. Şehirde başka neler var, Damga'da bak.",
        "It may have been removed or have ended. See what else is on in Damga.",
    ),
    "app_page_title": LocalizedText("Devamı Damga'da", "Continue in Damga"),
    "app_page_message": LocalizedText(
        "Şehrin mekânları, etkinlikleri, menüleri ve damga kartların tek uygulamada. Bu "
        "bağlantıyı Damga'nın yüklü olduğu telefonda aç.",
        "The city's venues, events, menus and your stamp cards in one app. Open this link on a "
        "phone that has Damga.",
    ),
}
