from apps.common.localization import LocalizedText

TEXTS = {
    "deletion_title": LocalizedText(tr="Hesabını sil", en="Delete your account"),
    "deletion_message": LocalizedText(
        tr="Damga kartların, ödüllerin, yorumların, favorilerin ve takip ettiklerin kalıcı "
        "olarak silinir. Önce adresine bir doğrulama kodu göndereceğiz.",
        en="Your stamp cards, rewards, reviews, favourites and follows are deleted for "
        "good. First we will email you a verification code.",
    ),
    "email": LocalizedText(tr="E-posta adresi", en="Email address"),
    "send_code": LocalizedText(tr="Kod gönder", en="Send code"),
    "code_message": LocalizedText(
        tr="Bu adrese gönderdiğimiz 6 haneli kodu yaz. Silme işlemi geri alınamaz.",
        en="Enter the 6-digit code that we sent to this address. Deleting can't be undone.",
    ),
    "code": LocalizedText(tr="Doğrulama kodu", en="Verification code"),
    "delete": LocalizedText(tr="Hesabımı sil", en="Delete my account"),
    "start_again": LocalizedText(tr="Yeni kod iste", en="Ask for a new code"),
    "deleted_title": LocalizedText(tr="Hesabın silindi", en="Your account is deleted"),
    "deleted_message": LocalizedText(
        tr="Damga'yı hesapsız da kullanmaya devam edebilirsin.",
        en="You can keep using Damga as a guest.",
    ),
    "no_account_title": LocalizedText(tr="Bu adresin hesabı yok", en="This address has no account"),
    "no_account_message": LocalizedText(
        tr="Silinecek bir şey bulamadık. Başka bir adresle kaydolmuş olabilirsin.",
        en="There was nothing to delete. You may have signed up with another address.",
    ),
    "unsubscribe_title": LocalizedText(tr="Bu e-postaları durduralım mı?", en="Stop these emails?"),
    "unsubscribe": LocalizedText(tr="Abonelikten çık", en="Unsubscribe"),
    "unsubscribed_title": LocalizedText(tr="Abonelikten çıktın", en="You are unsubscribed"),
    "unsubscribed_message": LocalizedText(
        tr="Fikrini değiştirirsen uygulamadaki bildirim ayarlarından yeniden açabilirsin.",
        en="If you change your mind, turn them back on in the app's notification settings.",
    ),
    "invalid_link_title": LocalizedText(tr="Bu bağlantı geçerli değil", en="This link isn't valid"),
    "invalid_link_message": LocalizedText(
        tr="E-postaları uygulamadaki bildirim ayarlarından kapatabilirsin.",
        en="You can turn emails off in the app's notification settings.",
    ),
}

TOPIC_NAMES = {
    "notify_email": LocalizedText(
        tr="Takip ettiğin mekânların kampanya ve etkinlikleri",
        en="Campaigns and events from venues that you follow",
    ),
    "weekly_digest": LocalizedText(tr="Haftanın seçtikleri", en="The week's picks"),
    "contest_notify": LocalizedText(tr="Yeni yarışma sezonu duyuruları", en="New contest seasons"),
}

DELETION_ERRORS = {
    "email_invalid": LocalizedText(
        tr="Geçerli bir e-posta adresi yaz.", en="Enter a valid email address."
    ),
    "code_invalid": LocalizedText(tr="6 haneli kodu yaz.", en="Enter the 6-digit code."),
    "code_incorrect": LocalizedText(
        tr="Kod yanlış. Kalan deneme: {remaining_attempt_count}.",
        en="That code is wrong. Attempts left: {remaining_attempt_count}.",
    ),
    "code_expired": LocalizedText(
        tr="Kodun süresi doldu. Yeni bir kod iste.", en="That code has expired. Ask for a new one."
    ),
    "too_many_attempts": LocalizedText(
        tr="Çok fazla yanlış deneme oldu. Yeni bir kod iste.",
        en="Too many wrong attempts. Ask for a new code.",
    ),
    "too_many_codes": LocalizedText(
        tr="Çok fazla kod istedin. Bir saat sonra yeniden dene.",
        en="You have asked for too many codes. Try again in an hour.",
    ),
    "sole_owner": LocalizedText(
        tr="Şu işletmenin tek sahibi sensin: {business_names}. Önce uygulamada Ekip "
        "ekranından başka birini sahip yap ya da şehir editöründen işletmeyi yayından "
        "kaldırmasını iste.",
        en="You are the only owner of {business_names}. First make someone else an owner "
        "under Team in the app, or ask the city editor to unlist the business.",
    ),
}
