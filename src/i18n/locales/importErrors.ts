const en = {
  errors: {
    table_too_large:
      'The file is larger than {{max_megabytes}} MB. Remove pictures and extra sheets, or save it as CSV.',
    workbook_too_large:
      'The workbook holds more than {{max_megabytes}} MB of data. Save only the menu sheet, or save it as CSV.',
    too_many_rows:
      'The table has more than {{max_row_count}} rows. Split it and import the parts one by one.',
    unsupported_table_format:
      'We can’t read this file. Save it as XLSX or CSV, without a password.',
    empty_table: 'There are no items in this table.',
    unbalanced_quote:
      'Row {{line_number}} has a stray quotation mark. Remove it, or save the file as XLSX.',
    import_expired:
      'This upload is no longer open. Choose your file or paste your cells again.',
    invalid_rows:
      'Some rows no longer fit your menu. Go back a step to check them.',
    ambiguous_column:
      'These columns look alike: {{titles}}. Tap the one to use.',
    missing_name_column:
      'We couldn’t tell which column has the item names. Tap it to choose.',
    missing_price_column:
      'We couldn’t tell which column has the prices. Tap it to choose.',
    untitled_size_column:
      'A size price column needs a title with the size’s name, such as Small.',
    traces_without_allergens:
      'It may contain “{{value}}”, but its allergens are empty. List them, or write “none”.',
    missing_name: 'The item has no name.',
    missing_price: 'The item has no price.',
    missing_size: 'This item has several sizes. Write which one you mean.',
    invalid_price:
      '“{{value}}” isn’t a price. Write one number, such as 75.50.',
    negative_price: 'A price can’t be negative: {{value}}',
    price_too_high: '{{value}} is too high for a price.',
    unknown_allergen:
      'We don’t know “{{value}}” as one of the 14 allergens. Use names such as gluten, milk or eggs, or “none”.',
    ambiguous_nut:
      '“{{value}}” can mean peanuts or pistachios. Write “yer fıstığı” or “Antep fıstığı”.',
    ambiguous_seafood:
      '“{{value}}” covers several allergens. Write fish, crustaceans or molluscs.',
    conflicting_row:
      'Repeats row {{earlier_line_number}} with another price or allergens. Keep one of them.',
    ambiguous_item:
      'This item is in several sections of your menu. Add a section column.',
    too_many_sizes: 'An item can have up to {{max_count}} sizes.',
    too_many_cells:
      'The row has more cells than there are titles. Check it for an extra comma.',
    text_too_long: '“{{value}}…” is longer than {{max_length}} characters.',
    invalid_integer:
      '“{{value}}” should be a whole number from {{minimum}} to {{maximum}}.',
    unknown_sheet: 'That sheet isn’t in the file. Choose another one.',
    unknown_diet_tag:
      '“{{value}}” isn’t a diet tag. Use vegetarian, vegan, spicy, sugar-free or local.',
    invalid_flag: 'Write “yes” or “no” instead of “{{value}}”.',
  },
};

const tr: typeof en = {
  errors: {
    table_too_large:
      'Dosya {{max_megabytes}} MB’tan büyük. Görselleri ve fazla sayfaları çıkar ya da CSV olarak kaydet.',
    workbook_too_large:
      'Dosyada {{max_megabytes}} MB’tan fazla veri var. Diğer sayfaları sil ya da menüyü CSV olarak kaydet.',
    too_many_rows:
      'Tablo {{max_row_count}} satırdan uzun. Bölüp parça parça yükle.',
    unsupported_table_format:
      'Bu dosyayı okuyamadık. Parolasız, XLSX ya da CSV olarak kaydet.',
    empty_table: 'Bu tabloda hiç ürün yok.',
    unbalanced_quote:
      '{{line_number}}. satırda fazladan bir tırnak işareti var. Sil ya da dosyayı XLSX olarak kaydet.',
    import_expired:
      'Bu yüklemenin süresi doldu. Dosyanı yeniden seç ya da hücreleri yapıştır.',
    invalid_rows:
      'Bazı satırlar artık menünle uyuşmuyor. Bir adım geri dönüp kontrol et.',
    ambiguous_column:
      'Şu sütunlar birbirine benziyor: {{titles}}. Kullanılacak olana dokun.',
    missing_name_column:
      'Ürün adlarının hangi sütunda olduğunu anlayamadık. Dokunup seç.',
    missing_price_column:
      'Fiyatların hangi sütunda olduğunu anlayamadık. Dokunup seç.',
    untitled_size_column:
      'Boy fiyatı sütununun başlığına boyun adını yaz: Küçük, Büyük gibi.',
    traces_without_allergens:
      '“{{value}}” içerebilir yazıyor ama alerjen hücresi boş. Alerjenleri ya da “yok” yaz.',
    missing_name: 'Ürün adı boş.',
    missing_price: 'Fiyat boş.',
    missing_size: 'Bu ürünün birden fazla boyu var. Hangisi olduğunu yaz.',
    invalid_price: '“{{value}}” bir fiyat değil. 75,50 gibi tek bir sayı yaz.',
    negative_price: 'Fiyat eksi olamaz: {{value}}',
    price_too_high: '{{value}} bir fiyat için çok yüksek.',
    unknown_allergen:
      '“{{value}}” 14 alerjenden biri değil. Gluten, süt, yumurta gibi adlar ya da “yok” yaz.',
    ambiguous_nut:
      '“{{value}}” hangisi? “Yer fıstığı” ya da “Antep fıstığı” yaz.',
    ambiguous_seafood:
      '“{{value}}” birkaç alerjeni kapsıyor. Balık, kabuklular ya da yumuşakçalar yaz.',
    conflicting_row:
      '{{earlier_line_number}}. satırla aynı ürün ama fiyatı ya da alerjenleri farklı. Birini sil.',
    ambiguous_item:
      'Bu ürün menünde birden fazla bölümde var. Bölüm sütunu ekle.',
    too_many_sizes: 'Bir ürünün en fazla {{max_count}} boyu olabilir.',
    too_many_cells:
      'Satırda başlıklardan fazla hücre var. Fazladan bir virgül olabilir.',
    text_too_long: '“{{value}}…” {{max_length}} karakterden uzun.',
    invalid_integer:
      '“{{value}}” yerine {{minimum}} ile {{maximum}} arasında bir tam sayı yaz.',
    unknown_sheet: 'Dosyada böyle bir sayfa yok. Başka bir sayfa seç.',
    unknown_diet_tag:
      '“{{value}}” bir beslenme etiketi değil. Vejetaryen, vegan, acılı, şekersiz ya da yöresel yaz.',
    invalid_flag: '“{{value}}” yerine “evet” ya da “hayır” yaz.',
  },
};

export const importErrors = {en, tr};
