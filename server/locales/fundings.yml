_version: 2

errors.checkout_unavailable:
  en: 'We couldn’t open the checkout, and nothing was charged. Try again in a moment.'
  es: 'No pudimos abrir el pago y no se ha cobrado nada. Inténtalo de nuevo en un momento.'
  fr: 'Impossible d’ouvrir la page de paiement. Rien n’a été débité. Réessayez dans un instant.'
  de: 'Die Zahlung ließ sich nicht starten. Es wurde nichts abgebucht. Versuche es gleich noch einmal.'
  pt-BR: 'Não foi possível abrir o pagamento e nada foi cobrado. Tente novamente em instantes.'
  it: 'Impossibile aprire il pagamento. Non è stato addebitato nulla. Riprova tra poco.'
  ja: '支払いページを開けませんでした。請求は発生していません。しばらくしてからもう一度お試しください。'
  zh-Hans: '无法打开付款页面，未产生任何扣款。请稍后重试。'

pages.checkout_not_found.title:
  en: 'We couldn’t find this payment'
  es: 'No encontramos este pago'
  fr: 'Ce paiement est introuvable'
  de: 'Diese Zahlung konnten wir nicht finden'
  pt-BR: 'Não encontramos este pagamento'
  it: 'Pagamento non trovato'
  ja: 'このお支払いは見つかりませんでした'
  zh-Hans: '未找到这笔付款'

pages.checkout_not_found.message:
  en: 'Check the link, or open it again from your funding history in the app.'
  es: 'Revisa el enlace o ábrelo de nuevo desde tu historial de fondos en la app.'
  fr: 'Vérifiez le lien ou rouvrez-le depuis l’historique de vos fonds dans l’application.'
  de: 'Prüfe den Link oder öffne ihn in der App erneut über den Verlauf deines Guthabens.'
  pt-BR: 'Confira o link ou abra-o novamente pelo histórico de saldo no app.'
  it: 'Controlla il link o riaprilo dalla cronologia dei fondi nell’app.'
  ja: 'リンクを確認するか、アプリの入金履歴からもう一度開いてください。'
  zh-Hans: '请检查链接，或从应用的充值记录重新打开。'

pages.checkout.title:
  en: 'Add funds by bank transfer'
  es: 'Añadir fondos por transferencia'
  fr: 'Ajouter des fonds par virement'
  de: 'Guthaben per Überweisung aufladen'
  pt-BR: 'Adicionar saldo por transferência'
  it: 'Aggiungi fondi con bonifico'
  ja: '銀行振込で入金'
  zh-Hans: '通过银行转账充值'

pages.checkout.statuses.created:
  en: 'Awaiting payment'
  es: 'Pendiente de pago'
  fr: 'Paiement attendu'
  de: 'Zahlung ausstehend'
  pt-BR: 'Aguardando pagamento'
  it: 'Pagamento atteso'
  ja: '入金待ち'
  zh-Hans: '等待付款'

pages.checkout.statuses.completed:
  en: 'Completed'
  es: 'Completado'
  fr: 'Terminé'
  de: 'Abgeschlossen'
  pt-BR: 'Concluído'
  it: 'Completato'
  ja: '完了'
  zh-Hans: '已完成'

pages.checkout.statuses.failed:
  en: 'Failed'
  es: 'Fallido'
  fr: 'Échec'
  de: 'Fehlgeschlagen'
  pt-BR: 'Falhou'
  it: 'Non riuscito'
  ja: '失敗'
  zh-Hans: '失败'

pages.checkout.account_heading:
  en: 'Send the amount to this account'
  es: 'Envía el importe a esta cuenta'
  fr: 'Virez le montant sur ce compte'
  de: 'Überweise den Betrag auf dieses Konto'
  pt-BR: 'Envie o valor para esta conta'
  it: 'Invia l’importo a questo conto'
  ja: '次の口座にお振り込みください'
  zh-Hans: '将款项转入以下账户'

pages.checkout.reference_heading:
  en: 'Include this reference'
  es: 'Indica esta referencia en el concepto'
  fr: 'Indiquez cette référence'
  de: 'Gib diesen Verwendungszweck an'
  pt-BR: 'Informe esta referência'
  it: 'Indica questa causale'
  ja: '次の参照番号をご記入ください'
  zh-Hans: '在附言中填写此参考号'

pages.checkout.reference_hint:
  en: 'We need it to match the transfer to your brand.'
  es: 'La necesitamos para asociar la transferencia a tu marca.'
  fr: 'Elle nous permet d’associer le virement à votre marque.'
  de: 'Nur so können wir die Überweisung deiner Marke zuordnen.'
  pt-BR: 'Precisamos dela para associar a transferência à sua marca.'
  it: 'Ci serve per associare il bonifico al tuo brand.'
  ja: 'お振込とブランドの照合に必要です。'
  zh-Hans: '我们将据此把转账与你的品牌对应。'

pages.checkout.copy:
  en: 'Copy'
  es: 'Copiar'
  fr: 'Copier'
  de: 'Kopieren'
  pt-BR: 'Copiar'
  it: 'Copia'
  ja: 'コピー'
  zh-Hans: '复制'

pages.checkout.copied:
  en: 'Copied'
  es: 'Copiado'
  fr: 'Copié'
  de: 'Kopiert'
  pt-BR: 'Copiado'
  it: 'Copiato'
  ja: 'コピーしました'
  zh-Hans: '已复制'

pages.checkout.next_heading:
  en: 'Go back to the app'
  es: 'Vuelve a la app'
  fr: 'Retournez dans l’application'
  de: 'Kehre zur App zurück'
  pt-BR: 'Volte para o app'
  it: 'Torna all’app'
  ja: 'アプリに戻ってください'
  zh-Hans: '返回应用'

pages.checkout.next_message:
  en: 'We’ll add the amount that arrives to your balance and notify you. You can reopen this page from your funding history.'
  es: 'Añadiremos a tu saldo el importe que llegue y te avisaremos. Puedes volver a abrir esta página desde tu historial de fondos.'
  fr: 'Nous ajouterons le montant reçu à votre solde et vous préviendrons. Vous pouvez rouvrir cette page depuis l’historique de vos fonds.'
  de: 'Wir schreiben dir den eingegangenen Betrag gut und benachrichtigen dich. Diese Seite findest du im Verlauf deines Guthabens wieder.'
  pt-BR: 'Vamos adicionar ao seu saldo o valor recebido e avisar você. Você pode reabrir esta página pelo histórico de saldo.'
  it: 'Aggiungeremo al tuo saldo l’importo ricevuto e ti avviseremo. Puoi riaprire questa pagina dalla cronologia dei fondi.'
  ja: '着金した金額を残高に反映し、通知でお知らせします。このページは入金履歴からもう一度開けます。'
  zh-Hans: '款项到账后，我们会按实际到账金额计入余额并通知你。你可以从充值记录再次打开此页面。'

pages.checkout.completed_heading:
  en: 'Your transfer arrived'
  es: 'Recibimos tu transferencia'
  fr: 'Votre virement est arrivé'
  de: 'Deine Überweisung ist eingegangen'
  pt-BR: 'Sua transferência chegou'
  it: 'Il bonifico è arrivato'
  ja: 'お振込を確認しました'
  zh-Hans: '转账已到账'

pages.checkout.completed_message:
  en: 'It’s in your balance and ready to pay your promoters. You can close this page.'
  es: 'Ya está en tu saldo, lista para pagar a tus afiliados. Puedes cerrar esta página.'
  fr: 'Il a été ajouté à votre solde pour payer vos commissions. Vous pouvez fermer cette page.'
  de: 'Der Betrag ist deinem Guthaben gutgeschrieben und steht für Provisionen bereit. Du kannst diese Seite schließen.'
  pt-BR: 'O valor já está no seu saldo, pronto para pagar comissões. Você pode fechar esta página.'
  it: 'L’importo è nel tuo saldo, pronto per pagare le commissioni. Puoi chiudere questa pagina.'
  ja: '残高に反映され、報酬の支払いに使えます。このページは閉じてかまいません。'
  zh-Hans: '款项已计入余额，可用于支付佣金。你可以关闭此页面。'

pages.checkout.failed_heading:
  en: 'This transfer didn’t arrive'
  es: 'Esta transferencia no ha llegado'
  fr: 'Ce virement n’est pas arrivé'
  de: 'Diese Überweisung ist nicht eingegangen'
  pt-BR: 'Esta transferência não chegou'
  it: 'Questo bonifico non è arrivato'
  ja: 'お振込を確認できませんでした'
  zh-Hans: '未收到这笔转账'

pages.checkout.failed_message:
  en: 'If you’ve already sent it, we’ll still add it to your balance when it arrives. Otherwise, add funds again in the app.'
  es: 'Si ya la enviaste, la añadiremos a tu saldo cuando llegue. Si no, vuelve a añadir fondos en la app.'
  fr: 'Si vous l’avez déjà envoyé, nous l’ajouterons à votre solde dès réception. Sinon, ajoutez à nouveau des fonds dans l’application.'
  de: 'Falls du schon überwiesen hast, schreiben wir den Betrag bei Eingang trotzdem gut. Andernfalls lade dein Guthaben in der App erneut auf.'
  pt-BR: 'Se você já enviou, vamos adicionar o valor ao seu saldo quando ele chegar. Caso contrário, adicione saldo novamente no app.'
  it: 'Se l’hai già inviato, lo aggiungeremo al saldo appena arriva. Altrimenti aggiungi di nuovo i fondi dall’app.'
  ja: 'すでにお振込済みの場合は、着金しだい残高に反映します。まだの場合は、アプリからもう一度入金してください。'
  zh-Hans: '如果你已经转账，到账后我们仍会计入余额。否则请在应用中重新充值。'

pages.checkout.reference:
  en: 'Reference'
  es: 'Referencia'
  fr: 'Référence'
  de: 'Verwendungszweck'
  pt-BR: 'Referência'
  it: 'Causale'
  ja: '参照番号'
  zh-Hans: '参考号'

pages.checkout.support:
  en: 'Contact support'
  es: 'Contactar con soporte'
  fr: 'Contacter l’assistance'
  de: 'Support kontaktieren'
  pt-BR: 'Falar com o suporte'
  it: 'Contatta l’assistenza'
  ja: 'サポートに問い合わせる'
  zh-Hans: '联系客服'
