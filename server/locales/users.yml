_version: 2

errors.code_required:
  en: 'To use another address, enter the code that we send to your account’s email.'
  es: 'Para usar otra dirección, escribe el código que enviamos al correo de tu cuenta.'
  fr: 'Pour utiliser une autre adresse, saisissez le code envoyé à l’e-mail de votre compte.'
  de: 'Um eine andere Adresse zu nutzen, gib den Code ein, den wir an die E-Mail deines Kontos senden.'
  pt-BR: 'Para usar outro endereço, digite o código que enviamos ao e-mail da sua conta.'
  it: 'Per usare un altro indirizzo, inserisci il codice che inviamo all’email del tuo account.'
  ja: '別のアドレスを使うには、アカウントのメールアドレスに届くコードを入力してください。'
  zh-Hans: '如需使用其他邮箱，请输入发送至你账户邮箱的验证码。'

fields.invalid_country:
  en: 'Choose a country from the list.'
  es: 'Elige un país de la lista.'
  fr: 'Choisissez un pays dans la liste.'
  de: 'Wähle ein Land aus der Liste.'
  pt-BR: 'Escolha um país da lista.'
  it: 'Scegli un paese dall’elenco.'
  ja: '一覧から国・地域を選んでください。'
  zh-Hans: '请从列表中选择国家或地区。'
