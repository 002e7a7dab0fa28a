_version: 2

errors.unauthorized:
  en: 'Your session has ended. Sign in again.'
  es: 'Tu sesión ha finalizado. Vuelve a iniciar sesión.'
  fr: 'Votre session a expiré. Reconnectez-vous.'
  de: 'Deine Sitzung ist abgelaufen. Melde dich erneut an.'
  pt-BR: 'Sua sessão terminou. Entre novamente.'
  it: 'La sessione è scaduta. Accedi di nuovo.'
  ja: 'セッションが終了しました。もう一度ログインしてください。'
  zh-Hans: '登录已失效，请重新登录。'

errors.not_found:
  en: 'We couldn’t find that. It may have been removed.'
  es: 'No lo encontramos. Puede que se haya eliminado.'
  fr: 'Cet élément est introuvable. Il a peut-être été supprimé.'
  de: 'Das konnten wir nicht finden. Vielleicht wurde es entfernt.'
  pt-BR: 'Não encontramos esse item. Ele pode ter sido removido.'
  it: 'Elemento non trovato. Potrebbe essere stato rimosso.'
  ja: '見つかりませんでした。削除された可能性があります。'
  zh-Hans: '未找到该内容，它可能已被删除。'

errors.method_not_allowed:
  en: 'This action isn’t available here.'
  es: 'Esta acción no está disponible aquí.'
  fr: 'Cette action n’est pas disponible ici.'
  de: 'Diese Aktion ist hier nicht verfügbar.'
  pt-BR: 'Esta ação não está disponível aqui.'
  it: 'Questa azione non è disponibile qui.'
  ja: 'この操作はここでは利用できません。'
  zh-Hans: '此处不支持该操作。'

errors.malformed_request:
  en: 'We couldn’t read that request.'
  es: 'No pudimos leer la solicitud.'
  fr: 'Nous n’avons pas pu lire cette requête.'
  de: 'Wir konnten die Anfrage nicht lesen.'
  pt-BR: 'Não foi possível ler a solicitação.'
  it: 'Impossibile leggere la richiesta.'
  ja: 'リクエストを読み取れませんでした。'
  zh-Hans: '无法读取该请求。'

errors.validation_failed:
  en: 'Check what you entered and try again.'
  es: 'Revisa los datos e inténtalo de nuevo.'
  fr: 'Vérifiez votre saisie et réessayez.'
  de: 'Prüfe deine Eingaben und versuche es erneut.'
  pt-BR: 'Confira os dados e tente novamente.'
  it: 'Controlla i dati inseriti e riprova.'
  ja: '入力内容を確認して、もう一度お試しください。'
  zh-Hans: '请检查输入内容后重试。'

errors.body_too_large:
  en: 'That’s too much data to send at once.'
  es: 'Son demasiados datos para un solo envío.'
  fr: 'Ces données sont trop volumineuses pour un seul envoi.'
  de: 'Das sind zu viele Daten auf einmal.'
  pt-BR: 'São dados demais para um único envio.'
  it: 'I dati sono troppi per un solo invio.'
  ja: '送信するデータが大きすぎます。'
  zh-Hans: '一次发送的数据过大。'

errors.request_timeout:
  en: 'That took too long. Check whether it went through, then try again.'
  es: 'Tardó demasiado. Comprueba si se completó y vuelve a intentarlo.'
  fr: 'L’opération a pris trop de temps. Vérifiez si elle a abouti, puis réessayez.'
  de: 'Das hat zu lange gedauert. Prüfe, ob es geklappt hat, und versuche es sonst erneut.'
  pt-BR: 'Demorou demais. Confira se deu certo e tente novamente.'
  it: 'L’operazione ha richiesto troppo tempo. Controlla se è riuscita, poi riprova.'
  ja: '時間切れになりました。完了しているか確認してから、もう一度お試しください。'
  zh-Hans: '请求超时。请先确认操作是否已完成，再重试。'

errors.rate_limited:
  en: 'Too many requests. Wait a moment and try again.'
  es: 'Demasiadas solicitudes. Espera un momento e inténtalo de nuevo.'
  fr: 'Trop de requêtes. Patientez un instant et réessayez.'
  de: 'Zu viele Anfragen. Warte kurz und versuche es erneut.'
  pt-BR: 'Muitas solicitações. Aguarde um momento e tente novamente.'
  it: 'Troppe richieste. Attendi un momento e riprova.'
  ja: 'リクエストが多すぎます。少し待ってからお試しください。'
  zh-Hans: '请求过于频繁，请稍后重试。'

errors.too_many_streams:
  en: 'Live updates are open on too many devices. The limit is %{max}.'
  es: 'Las actualizaciones en vivo están abiertas en demasiados dispositivos. El límite es %{max}.'
  fr: 'Le suivi en direct est ouvert sur trop d’appareils. La limite est de %{max}.'
  de: 'Live-Updates laufen auf zu vielen Geräten. Das Limit liegt bei %{max}.'
  pt-BR: 'As atualizações ao vivo estão abertas em dispositivos demais. O limite é %{max}.'
  it: 'Gli aggiornamenti in tempo reale sono attivi su troppi dispositivi. Il limite è %{max}.'
  ja: 'ライブ更新を開いている端末が多すぎます。上限は%{max}台です。'
  zh-Hans: '开启实时更新的设备过多，上限为 %{max} 台。'

errors.service_unavailable:
  en: 'Vouchmint is temporarily unavailable. Try again in a moment.'
  es: 'Vouchmint no está disponible ahora. Inténtalo en un momento.'
  fr: 'Vouchmint est momentanément indisponible. Réessayez dans un instant.'
  de: 'Vouchmint ist gerade nicht erreichbar. Versuche es gleich noch einmal.'
  pt-BR: 'O Vouchmint está indisponível no momento. Tente novamente em instantes.'
  it: 'Vouchmint non è al momento disponibile. Riprova tra poco.'
  ja: 'Vouchmintは一時的に利用できません。しばらくしてからお試しください。'
  zh-Hans: 'Vouchmint 暂时不可用，请稍后重试。'

errors.internal_error:
  en: 'Something went wrong on our side. Try again.'
  es: 'Algo falló por nuestra parte. Inténtalo de nuevo.'
  fr: 'Une erreur s’est produite de notre côté. Réessayez.'
  de: 'Bei uns ist etwas schiefgelaufen. Versuche es erneut.'
  pt-BR: 'Algo deu errado do nosso lado. Tente novamente.'
  it: 'Si è verificato un errore da parte nostra. Riprova.'
  ja: 'サーバーで問題が発生しました。もう一度お試しください。'
  zh-Hans: '服务器出现问题，请重试。'

fields.required:
  en: 'This field is required.'
  es: 'Este campo es obligatorio.'
  fr: 'Ce champ est obligatoire.'
  de: 'Dieses Feld ist erforderlich.'
  pt-BR: 'Este campo é obrigatório.'
  it: 'Questo campo è obbligatorio.'
  ja: 'この項目は必須です。'
  zh-Hans: '此项为必填项。'

fields.invalid_value:
  en: 'This value isn’t valid.'
  es: 'Este valor no es válido.'
  fr: 'Cette valeur n’est pas valide.'
  de: 'Dieser Wert ist ungültig.'
  pt-BR: 'Este valor não é válido.'
  it: 'Questo valore non è valido.'
  ja: 'この値は無効です。'
  zh-Hans: '该值无效。'

fields.text_length:
  en: 'Use %{min} to %{max} characters.'
  es: 'Usa entre %{min} y %{max} caracteres.'
  fr: 'Saisissez de %{min} à %{max} caractères.'
  de: 'Verwende %{min} bis %{max} Zeichen.'
  pt-BR: 'Use de %{min} a %{max} caracteres.'
  it: 'Usa da %{min} a %{max} caratteri.'
  ja: '%{min}〜%{max}文字で入力してください。'
  zh-Hans: '请输入 %{min} 到 %{max} 个字符。'

fields.text_too_long:
  en: 'Use at most %{max} characters.'
  es: 'Usa como máximo %{max} caracteres.'
  fr: 'Saisissez au plus %{max} caractères.'
  de: 'Verwende höchstens %{max} Zeichen.'
  pt-BR: 'Use no máximo %{max} caracteres.'
  it: 'Usa al massimo %{max} caratteri.'
  ja: '%{max}文字以内で入力してください。'
  zh-Hans: '最多可输入 %{max} 个字符。'

fields.control_characters:
  en: 'Remove line breaks and hidden characters.'
  es: 'Quita los saltos de línea y los caracteres ocultos.'
  fr: 'Supprimez les sauts de ligne et les caractères invisibles.'
  de: 'Entferne Zeilenumbrüche und unsichtbare Zeichen.'
  pt-BR: 'Remova quebras de linha e caracteres ocultos.'
  it: 'Rimuovi le interruzioni di riga e i caratteri nascosti.'
  ja: '改行や制御文字を削除してください。'
  zh-Hans: '请删除换行符和隐藏字符。'

fields.invalid_url:
  en: 'Enter a web address, such as shop.example/sale.'
  es: 'Escribe una dirección web, como shop.example/sale.'
  fr: 'Saisissez une adresse web, par exemple shop.example/sale.'
  de: 'Gib eine Webadresse ein, etwa shop.example/sale.'
  pt-BR: 'Digite um endereço da web, como shop.example/sale.'
  it: 'Inserisci un indirizzo web, ad esempio shop.example/sale.'
  ja: 'shop.example/sale のようなURLを入力してください。'
  zh-Hans: '请输入网址，例如 shop.example/sale。'

fields.invalid_email:
  en: 'Enter an email address, such as name@example.com.'
  es: 'Escribe un correo electrónico, como nombre@example.com.'
  fr: 'Saisissez une adresse e-mail, par exemple nom@example.com.'
  de: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.'
  pt-BR: 'Digite um e-mail, como nome@example.com.'
  it: 'Inserisci un indirizzo email, ad esempio nome@example.com.'
  ja: 'name@example.com のようなメールアドレスを入力してください。'
  zh-Hans: '请输入邮箱地址，例如 name@example.com。'

fields.decimal_malformed:
  en: 'Enter a number such as 1234.50, with a decimal point and no thousands separator.'
  es: 'Escribe un número como 1234.50, con punto decimal y sin separador de miles.'
  fr: 'Saisissez un nombre tel que 1234.50, avec un point décimal et sans séparateur de milliers.'
  de: 'Gib eine Zahl wie 1234.50 ein, mit Dezimalpunkt und ohne Tausendertrennzeichen.'
  pt-BR: 'Digite um número como 1234.50, com ponto decimal e sem separador de milhar.'
  it: 'Inserisci un numero come 1234.50, con il punto decimale e senza separatore delle migliaia.'
  ja: '1234.50 のように、桁区切りなしの数値を入力してください。'
  zh-Hans: '请输入不含千位分隔符的数字，例如 1234.50。'

fields.decimal_too_large:
  en: 'Use at most %{max} digits before the decimals.'
  es: 'Usa como máximo %{max} dígitos antes de los decimales.'
  fr: 'Saisissez au plus %{max} chiffres avant les décimales.'
  de: 'Verwende höchstens %{max} Vorkommastellen.'
  pt-BR: 'Use no máximo %{max} dígitos antes das casas decimais.'
  it: 'Usa al massimo %{max} cifre prima dei decimali.'
  ja: '整数部分は%{max}桁以内で入力してください。'
  zh-Hans: '整数部分最多 %{max} 位。'

fields.amount_not_positive:
  en: 'Enter an amount above 0.'
  es: 'Escribe un importe mayor que 0.'
  fr: 'Saisissez un montant supérieur à 0.'
  de: 'Gib einen Betrag über 0 ein.'
  pt-BR: 'Digite um valor maior que 0.'
  it: 'Inserisci un importo maggiore di 0.'
  ja: '0より大きい金額を入力してください。'
  zh-Hans: '请输入大于 0 的金额。'

fields.amount_too_precise:
  en: '%{currency} amounts have at most 2 decimals.'
  es: 'Los importes en %{currency} tienen como máximo 2 decimales.'
  fr: 'Les montants en %{currency} ont au plus 2 décimales.'
  de: 'Beträge in %{currency} haben höchstens 2 Nachkommastellen.'
  pt-BR: 'Valores em %{currency} têm no máximo 2 casas decimais.'
  it: 'Gli importi in %{currency} hanno al massimo 2 decimali.'
  ja: '%{currency}の金額は小数点以下2桁までです。'
  zh-Hans: '%{currency} 金额最多保留 2 位小数。'

fields.amount_not_whole:
  en: '%{currency} amounts have no decimals.'
  es: 'Los importes en %{currency} no tienen decimales.'
  fr: 'Les montants en %{currency} n’ont pas de décimales.'
  de: 'Beträge in %{currency} haben keine Nachkommastellen.'
  pt-BR: 'Valores em %{currency} não têm casas decimais.'
  it: 'Gli importi in %{currency} non hanno decimali.'
  ja: '%{currency}の金額は整数で入力してください。'
  zh-Hans: '%{currency} 金额不能有小数。'
