_version: 2

errors.invalid_code:
  en: 'That code is wrong or has expired. Check it or request a new one.'
  es: 'El código es incorrecto o ha caducado. Revísalo o pide uno nuevo.'
  fr: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.'
  de: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.'
  pt-BR: 'O código está incorreto ou expirou. Confira ou peça um novo.'
  it: 'Il codice è errato o scaduto. Controllalo o richiedine uno nuovo.'
  ja: 'コードが正しくないか、有効期限が切れています。確認するか、再送信してください。'
  zh-Hans: '验证码错误或已过期，请核对或重新获取。'

errors.too_many_attempts:
  en: 'Too many attempts. Try again in %{minutes} min.'
  es: 'Demasiados intentos. Vuelve a intentarlo en %{minutes} min.'
  fr: 'Trop de tentatives. Réessayez dans %{minutes} min.'
  de: 'Zu viele Versuche. Versuche es in %{minutes} Min. erneut.'
  pt-BR: 'Muitas tentativas. Tente novamente em %{minutes} min.'
  it: 'Troppi tentativi. Riprova tra %{minutes} min.'
  ja: '試行回数が多すぎます。%{minutes}分後にお試しください。'
  zh-Hans: '尝试次数过多，请在 %{minutes} 分钟后重试。'

errors.mail_unavailable:
  en: 'We couldn’t send the email. Check the address and try again in a moment.'
  es: 'No pudimos enviar el correo. Revisa la dirección e inténtalo en un momento.'
  fr: 'Impossible d’envoyer l’e-mail. Vérifiez l’adresse et réessayez dans un instant.'
  de: 'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es gleich noch einmal.'
  pt-BR: 'Não foi possível enviar o e-mail. Confira o endereço e tente novamente em instantes.'
  it: 'Impossibile inviare l’email. Controlla l’indirizzo e riprova tra poco.'
  ja: 'メールを送信できませんでした。アドレスを確認し、しばらくしてからお試しください。'
  zh-Hans: '邮件发送失败，请检查邮箱地址并稍后重试。'

errors.promoter_role_required:
  en: 'Switch to the Promoter role in Profile to do this.'
  es: 'Cambia al rol Afiliado en Perfil para hacer esto.'
  fr: 'Passez au rôle Affilié dans Profil pour continuer.'
  de: 'Wechsle dafür im Profil zur Rolle Affiliate.'
  pt-BR: 'Mude para a função Afiliado no Perfil para fazer isso.'
  it: 'Passa al ruolo Affiliato nel Profilo per continuare.'
  ja: 'この操作には、マイページでパートナーに切り替えてください。'
  zh-Hans: '请先在“我的”中切换为推广者身份。'

errors.brand_role_required:
  en: 'Switch to the Brand role in Profile to do this.'
  es: 'Cambia al rol Marca en Perfil para hacer esto.'
  fr: 'Passez au rôle Marque dans Profil pour continuer.'
  de: 'Wechsle dafür im Profil zur Rolle Marke.'
  pt-BR: 'Mude para a função Marca no Perfil para fazer isso.'
  it: 'Passa al ruolo Brand nel Profilo per continuare.'
  ja: 'この操作には、マイページでブランドに切り替えてください。'
  zh-Hans: '请先在“我的”中切换为品牌身份。'

errors.brand_required:
  en: 'Add your brand’s details first.'
  es: 'Primero añade los datos de tu marca.'
  fr: 'Ajoutez d’abord les informations de votre marque.'
  de: 'Ergänze zuerst die Angaben zu deiner Marke.'
  pt-BR: 'Primeiro, adicione os dados da sua marca.'
  it: 'Aggiungi prima i dati del tuo brand.'
  ja: '先にブランド情報を登録してください。'
  zh-Hans: '请先填写品牌信息。'

mail.footer:
  en: 'Vouchmint sent this automatic message to %{email}.'
  es: 'Vouchmint envió este mensaje automático a %{email}.'
  fr: 'Vouchmint a envoyé ce message automatique à %{email}.'
  de: 'Vouchmint hat diese automatische Nachricht an %{email} gesendet.'
  pt-BR: 'O Vouchmint enviou esta mensagem automática para %{email}.'
  it: 'Vouchmint ha inviato questo messaggio automatico a %{email}.'
  ja: 'このメールはVouchmintから %{email} 宛てに自動送信されました。'
  zh-Hans: '此邮件由 Vouchmint 自动发送至 %{email}。'

mail.sign_in.subject:
  en: '%{code} is your Vouchmint sign-in code'
  es: '%{code} es tu código de acceso a Vouchmint'
  fr: '%{code} est votre code de connexion Vouchmint'
  de: '%{code} ist dein Anmeldecode für Vouchmint'
  pt-BR: '%{code} é o seu código de acesso ao Vouchmint'
  it: '%{code} è il tuo codice di accesso a Vouchmint'
  ja: '%{code} はVouchmintのログインコードです'
  zh-Hans: '%{code} 是你的 Vouchmint 登录验证码'

mail.sign_in.title:
  en: 'Your sign-in code'
  es: 'Tu código de acceso'
  fr: 'Votre code de connexion'
  de: 'Dein Anmeldecode'
  pt-BR: 'Seu código de acesso'
  it: 'Il tuo codice di accesso'
  ja: 'ログインコード'
  zh-Hans: '你的登录验证码'

mail.sign_in.message:
  en: 'Enter this code in the app within %{minutes} minutes.'
  es: 'Escribe este código en la app antes de %{minutes} minutos.'
  fr: 'Saisissez ce code dans l’application sous %{minutes} minutes.'
  de: 'Gib diesen Code innerhalb von %{minutes} Minuten in der App ein.'
  pt-BR: 'Digite este código no app em até %{minutes} minutos.'
  it: 'Inserisci questo codice nell’app entro %{minutes} minuti.'
  ja: '%{minutes}分以内に、このコードをアプリに入力してください。'
  zh-Hans: '请在 %{minutes} 分钟内在应用中输入此验证码。'

mail.sign_in.warning:
  en: 'Never share this code. If you didn’t ask for it, you can ignore this email.'
  es: 'No compartas este código. Si no lo pediste, puedes ignorar este correo.'
  fr: 'Ne communiquez jamais ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.'
  de: 'Gib diesen Code nie weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.'
  pt-BR: 'Nunca compartilhe este código. Se você não o pediu, ignore este e-mail.'
  it: 'Non condividere mai questo codice. Se non l’hai richiesto, ignora questa email.'
  ja: 'このコードは誰にも教えないでください。心当たりがない場合は、このメールを無視してください。'
  zh-Hans: '请勿向任何人透露此验证码。如非本人操作，请忽略此邮件。'

mail.payout_email.subject:
  en: '%{code} is your code to change your Vouchmint payout email'
  es: '%{code} es tu código para cambiar tu correo de cobro en Vouchmint'
  fr: '%{code} est votre code pour modifier votre e-mail de versement Vouchmint'
  de: '%{code} ist dein Code zum Ändern deiner Auszahlungs-E-Mail bei Vouchmint'
  pt-BR: '%{code} é o seu código para alterar o e-mail de recebimento no Vouchmint'
  it: '%{code} è il codice per cambiare l’email di accredito di Vouchmint'
  ja: '%{code} はVouchmintの受取用メールアドレスの変更コードです'
  zh-Hans: '%{code} 是你更改 Vouchmint 收款邮箱的验证码'

mail.payout_email.title:
  en: 'Confirm your new payout email'
  es: 'Confirma tu nuevo correo de cobro'
  fr: 'Confirmez votre nouvel e-mail de versement'
  de: 'Bestätige deine neue Auszahlungs-E-Mail'
  pt-BR: 'Confirme o e-mail de recebimento'
  it: 'Conferma la nuova email di accredito'
  ja: '受取用メールアドレスの変更確認'
  zh-Hans: '确认新的收款邮箱'

mail.payout_email.message:
  en: 'Enter this code in the app within %{minutes} minutes to change where your money is sent.'
  es: 'Escribe este código en la app antes de %{minutes} minutos para cambiar adónde se envía tu dinero.'
  fr: 'Saisissez ce code dans l’application sous %{minutes} minutes pour modifier la destination de vos versements.'
  de: 'Gib diesen Code innerhalb von %{minutes} Minuten in der App ein, um zu ändern, wohin dein Geld geht.'
  pt-BR: 'Digite este código no app em até %{minutes} minutos para alterar para onde seu dinheiro é enviado.'
  it: 'Inserisci questo codice nell’app entro %{minutes} minuti per cambiare la destinazione dei tuoi pagamenti.'
  ja: '送金先を変更するには、%{minutes}分以内にこのコードをアプリに入力してください。'
  zh-Hans: '请在 %{minutes} 分钟内在应用中输入此验证码，以更改收款账户。'

mail.payout_email.warning:
  en: 'Never share this code. If you didn’t ask for it, someone else is signed in to your account: open Settings and sign out on all devices.'
  es: 'No compartas este código. Si no lo pediste, otra persona ha entrado en tu cuenta: abre Ajustes y cierra sesión en todos los dispositivos.'
  fr: 'Ne communiquez jamais ce code. Si vous ne l’avez pas demandé, quelqu’un d’autre est connecté à votre compte : ouvrez Réglages et déconnectez tous les appareils.'
  de: 'Gib diesen Code nie weiter. Wenn du ihn nicht angefordert hast, ist jemand anderes in deinem Konto angemeldet: Öffne die Einstellungen und melde dich auf allen Geräten ab.'
  pt-BR: 'Nunca compartilhe este código. Se você não o pediu, outra pessoa entrou na sua conta: abra as Configurações e saia de todos os dispositivos.'
  it: 'Non condividere mai questo codice. Se non l’hai richiesto, qualcun altro ha accesso al tuo account: apri le Impostazioni ed esci da tutti i dispositivi.'
  ja: 'このコードは誰にも教えないでください。心当たりがない場合は、第三者がログインしています。設定から「全端末でログアウト」を実行してください。'
  zh-Hans: '请勿向任何人透露此验证码。如非本人操作，说明他人已登录你的账户：请打开设置并在所有设备上退出登录。'
