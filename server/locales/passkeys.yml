_version: 2

errors.passkey_challenge_expired:
  en: 'The passkey request has expired. Try again.'
  es: 'La solicitud de llave de acceso ha caducado. Inténtalo de nuevo.'
  fr: 'La demande de clé d’accès a expiré. Réessayez.'
  de: 'Die Passkey-Anfrage ist abgelaufen. Versuche es erneut.'
  pt-BR: 'A solicitação da chave de acesso expirou. Tente novamente.'
  it: 'La richiesta della passkey è scaduta. Riprova.'
  ja: 'パスキーのリクエストが期限切れです。もう一度お試しください。'
  zh-Hans: '通行密钥请求已过期，请重试。'

errors.passkey_invalid:
  en: 'We couldn’t verify that passkey. Try again.'
  es: 'No pudimos verificar la llave de acceso. Inténtalo de nuevo.'
  fr: 'Impossible de vérifier cette clé d’accès. Réessayez.'
  de: 'Wir konnten den Passkey nicht prüfen. Versuche es erneut.'
  pt-BR: 'Não foi possível verificar a chave de acesso. Tente novamente.'
  it: 'Impossibile verificare la passkey. Riprova.'
  ja: 'パスキーを確認できませんでした。もう一度お試しください。'
  zh-Hans: '无法验证该通行密钥，请重试。'

errors.passkey_unknown:
  en: 'That passkey no longer belongs to an account. Sign in with your email.'
  es: 'Esa llave de acceso ya no pertenece a ninguna cuenta. Inicia sesión con tu correo.'
  fr: 'Cette clé d’accès n’est plus liée à un compte. Connectez-vous avec votre e-mail.'
  de: 'Dieser Passkey gehört zu keinem Konto mehr. Melde dich mit deiner E-Mail an.'
  pt-BR: 'Essa chave de acesso não pertence mais a uma conta. Entre com seu e-mail.'
  it: 'Questa passkey non è più associata a un account. Accedi con la tua email.'
  ja: 'このパスキーはアカウントに登録されていません。メールアドレスでログインしてください。'
  zh-Hans: '该通行密钥已不属于任何账户，请使用邮箱登录。'

errors.passkey_exists:
  en: 'That passkey has already been added.'
  es: 'Esa llave de acceso ya está añadida.'
  fr: 'Cette clé d’accès a déjà été ajoutée.'
  de: 'Dieser Passkey wurde bereits hinzugefügt.'
  pt-BR: 'Essa chave de acesso já foi adicionada.'
  it: 'Questa passkey è già stata aggiunta.'
  ja: 'このパスキーはすでに追加されています。'
  zh-Hans: '该通行密钥已添加。'

errors.too_many_passkeys:
  en: 'You can have up to %{max} passkeys. Remove one first.'
  es: 'Puedes tener hasta %{max} llaves de acceso. Elimina una primero.'
  fr: 'Vous pouvez avoir jusqu’à %{max} clés d’accès. Supprimez-en d’abord une.'
  de: 'Du kannst bis zu %{max} Passkeys haben. Entferne zuerst einen.'
  pt-BR: 'Você pode ter até %{max} chaves de acesso. Remova uma primeiro.'
  it: 'Puoi avere fino a %{max} passkey. Rimuovine prima una.'
  ja: 'パスキーは%{max}個まで登録できます。先に1つ削除してください。'
  zh-Hans: '最多可添加 %{max} 个通行密钥，请先移除一个。'

errors.passkeys_unavailable:
  en: 'Passkeys aren’t available here. Use an email code.'
  es: 'Las llaves de acceso no están disponibles aquí. Usa un código por correo.'
  fr: 'Les clés d’accès ne sont pas disponibles ici. Utilisez un code par e-mail.'
  de: 'Passkeys sind hier nicht verfügbar. Nutze einen Code per E-Mail.'
  pt-BR: 'As chaves de acesso não estão disponíveis aqui. Use um código por e-mail.'
  it: 'Le passkey non sono disponibili qui. Usa un codice via email.'
  ja: 'パスキーは利用できません。メールのコードをご利用ください。'
  zh-Hans: '此处无法使用通行密钥，请使用邮箱验证码。'

mail.passkey_added.subject:
  en: 'A passkey was added to your Vouchmint account'
  es: 'Se ha añadido una llave de acceso a tu cuenta de Vouchmint'
  fr: 'Une clé d’accès a été ajoutée à votre compte Vouchmint'
  de: 'Deinem Vouchmint-Konto wurde ein Passkey hinzugefügt'
  pt-BR: 'Uma chave de acesso foi adicionada à sua conta do Vouchmint'
  it: 'È stata aggiunta una passkey al tuo account Vouchmint'
  ja: 'Vouchmintのアカウントにパスキーが追加されました'
  zh-Hans: '你的 Vouchmint 账户已添加通行密钥'

mail.passkey_added.title:
  en: 'New passkey'
  es: 'Nueva llave de acceso'
  fr: 'Nouvelle clé d’accès'
  de: 'Neuer Passkey'
  pt-BR: 'Nova chave de acesso'
  it: 'Nuova passkey'
  ja: '新しいパスキー'
  zh-Hans: '新的通行密钥'

mail.passkey_added.message:
  en: 'The device that holds this passkey can now sign in to your account without an email code.'
  es: 'El dispositivo que guarda esta llave de acceso ya puede entrar en tu cuenta sin un código por correo.'
  fr: 'L’appareil qui détient cette clé d’accès peut désormais se connecter à votre compte sans code par e-mail.'
  de: 'Das Gerät mit diesem Passkey kann sich jetzt ohne E-Mail-Code bei deinem Konto anmelden.'
  pt-BR: 'O dispositivo que guarda essa chave de acesso agora pode entrar na sua conta sem um código por e-mail.'
  it: 'Il dispositivo che conserva questa passkey ora può accedere al tuo account senza un codice via email.'
  ja: 'このパスキーを保存した端末は、メールのコードなしでアカウントにログインできます。'
  zh-Hans: '保存此通行密钥的设备现在无需邮箱验证码即可登录你的账户。'

mail.passkey_added.warning:
  en: 'If you didn’t add it, open Settings, remove the passkey and sign out on all devices.'
  es: 'Si no la añadiste tú, abre Ajustes, elimina la llave de acceso y cierra sesión en todos los dispositivos.'
  fr: 'Si vous ne l’avez pas ajoutée, ouvrez Réglages, supprimez la clé d’accès et déconnectez tous les appareils.'
  de: 'Wenn du ihn nicht hinzugefügt hast, öffne die Einstellungen, entferne den Passkey und melde dich auf allen Geräten ab.'
  pt-BR: 'Se não foi você, abra as Configurações, remova a chave de acesso e saia de todos os dispositivos.'
  it: 'Se non l’hai aggiunta tu, apri le Impostazioni, rimuovi la passkey ed esci da tutti i dispositivi.'
  ja: '心当たりがない場合は、設定からパスキーを削除し、「全端末でログアウト」を実行してください。'
  zh-Hans: '如非本人操作，请打开设置，移除该通行密钥，并在所有设备上退出登录。'
