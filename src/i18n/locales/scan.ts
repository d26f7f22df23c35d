const en = {
  title: 'Scan',
  subtitle: 'The code on your table opens the menu',
  sampleTable: 'Table 4',
  viewfinder: 'Point the camera at the QR code',
  torchOn: 'Turn on the torch',
  torchOff: 'Turn off the torch',
  typeCode: 'Type the code instead',
  useCamera: 'Scan with the camera',
  permission: {
    title: 'Scan the code, see the menu',
    message:
      'Damga uses the camera only to read the QR code on your table. Nothing is recorded.',
    allow: 'Allow the camera',
  },
  denied: 'Camera access is off. Type the code, or allow it in Settings.',
  unavailable: 'The camera can’t be used right now. Type the code instead.',
  entry: {
    title: 'Type the table code',
    label: 'Table code',
    hint: 'The 8 characters printed under the QR code',
    invalid: 'Type the 8 letters and digits under the QR code.',
    submit: 'Open the menu',
  },
};

const tr: typeof en = {
  title: 'Tara',
  subtitle: 'Masandaki kod menüyü açar',
  sampleTable: 'Masa 4',
  viewfinder: 'Kamerayı QR koda tut',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  typeCode: 'Kodu elle yaz',
  useCamera: 'Kamerayla tara',
  permission: {
    title: 'Kodu okut, menüyü gör',
    message:
      'Kamerayı yalnızca QR kodu okumak için kullanırız. Görüntü kaydedilmez.',
    allow: 'Kameraya izin ver',
  },
  denied: 'Kamera izni kapalı. Kodu elle yaz ya da ayarlardan izin ver.',
  unavailable: 'Kamera şu anda kullanılamıyor. Kodu elle yazabilirsin.',
  entry: {
    title: 'Masa kodunu yaz',
    label: 'Masa kodu',
    hint: 'QR kodun altındaki 8 karakter',
    invalid: 'QR kodun altındaki 8 karakteri yaz.',
    submit: 'Menüyü aç',
  },
};

export const scan = {en, tr};
