_version: 2

errors.brand_exists:
  en: 'This account already has a brand.'
  es: 'Esta cuenta ya tiene una marca.'
  fr: 'Ce compte a déjà une marque.'
  de: 'Dieses Konto hat bereits eine Marke.'
  pt-BR: 'Esta conta já tem uma marca.'
  it: 'Questo account ha già un brand.'
  ja: 'このアカウントにはすでにブランドがあります。'
  zh-Hans: '该账户已有品牌。'

errors.image_too_large:
  en: 'Choose an image of at most %{max} MB.'
  es: 'Elige una imagen de %{max} MB como máximo.'
  fr: 'Choisissez une image de %{max} Mo maximum.'
  de: 'Wähle ein Bild mit höchstens %{max} MB.'
  pt-BR: 'Escolha uma imagem de até %{max} MB.'
  it: 'Scegli un’immagine di massimo %{max} MB.'
  ja: '%{max} MB以下の画像を選んでください。'
  zh-Hans: '请选择不超过 %{max} MB 的图片。'

errors.image_dimensions_too_large:
  en: 'That image is too large. Choose one of at most %{max} pixels a side.'
  es: 'La imagen es demasiado grande. Elige una de %{max} píxeles por lado como máximo.'
  fr: 'Cette image est trop grande. Choisissez-en une de %{max} pixels de côté maximum.'
  de: 'Das Bild ist zu groß. Wähle eines mit höchstens %{max} Pixeln pro Seite.'
  pt-BR: 'A imagem é grande demais. Escolha uma de até %{max} pixels por lado.'
  it: 'L’immagine è troppo grande. Scegline una di massimo %{max} pixel per lato.'
  ja: '画像が大きすぎます。一辺%{max}ピクセル以下の画像を選んでください。'
  zh-Hans: '图片过大，请选择边长不超过 %{max} 像素的图片。'

errors.image_unsupported:
  en: 'We couldn’t read that file. Choose a PNG, JPEG or WebP image.'
  es: 'No pudimos leer el archivo. Elige una imagen PNG, JPEG o WebP.'
  fr: 'Impossible de lire ce fichier. Choisissez une image PNG, JPEG ou WebP.'
  de: 'Wir konnten die Datei nicht lesen. Wähle ein PNG-, JPEG- oder WebP-Bild.'
  pt-BR: 'Não foi possível ler o arquivo. Escolha uma imagem PNG, JPEG ou WebP.'
  it: 'Impossibile leggere il file. Scegli un’immagine PNG, JPEG o WebP.'
  ja: 'ファイルを読み込めませんでした。PNG、JPEG、WebPの画像を選んでください。'
  zh-Hans: '无法读取该文件，请选择 PNG、JPEG 或 WebP 图片。'

errors.storage_unavailable:
  en: 'Images are temporarily unavailable. Try again in a moment.'
  es: 'Las imágenes no están disponibles ahora. Inténtalo en un momento.'
  fr: 'Les images sont momentanément indisponibles. Réessayez dans un instant.'
  de: 'Bilder sind gerade nicht verfügbar. Versuche es gleich noch einmal.'
  pt-BR: 'As imagens estão indisponíveis no momento. Tente novamente em instantes.'
  it: 'Le immagini non sono al momento disponibili. Riprova tra poco.'
  ja: '画像は一時的に利用できません。しばらくしてからお試しください。'
  zh-Hans: '图片服务暂时不可用，请稍后重试。'
