_version: 2

errors.invalid_receipt:
  en: 'We couldn’t verify that purchase. Your plan hasn’t changed.'
  es: 'No pudimos verificar la compra. Tu plan no ha cambiado.'
  fr: 'Impossible de vérifier cet achat. Votre abonnement n’a pas changé.'
  de: 'Wir konnten den Kauf nicht bestätigen. Dein Abo bleibt unverändert.'
  pt-BR: 'Não foi possível verificar a compra. Seu plano não mudou.'
  it: 'Impossibile verificare l’acquisto. Il tuo piano non è cambiato.'
  ja: '購入を確認できませんでした。プランは変更されていません。'
  zh-Hans: '无法验证该笔购买，你的套餐未发生变化。'

errors.receipt_expired:
  en: 'That subscription has ended. Subscribe again to continue.'
  es: 'Esa suscripción ha finalizado. Suscríbete de nuevo para continuar.'
  fr: 'Cet abonnement a pris fin. Réabonnez-vous pour continuer.'
  de: 'Dieses Abo ist beendet. Schließe ein neues ab, um fortzufahren.'
  pt-BR: 'Essa assinatura terminou. Assine novamente para continuar.'
  it: 'L’abbonamento è terminato. Abbonati di nuovo per continuare.'
  ja: 'このサブスクリプションは終了しています。続けるには再度登録してください。'
  zh-Hans: '该订阅已结束，请重新订阅后继续。'

errors.receipt_in_use:
  en: 'That purchase belongs to another Vouchmint account.'
  es: 'Esa compra pertenece a otra cuenta de Vouchmint.'
  fr: 'Cet achat appartient à un autre compte Vouchmint.'
  de: 'Dieser Kauf gehört zu einem anderen Vouchmint-Konto.'
  pt-BR: 'Essa compra pertence a outra conta do Vouchmint.'
  it: 'Questo acquisto appartiene a un altro account Vouchmint.'
  ja: 'この購入は別のVouchmintアカウントのものです。'
  zh-Hans: '该笔购买属于另一个 Vouchmint 账户。'

errors.store_unavailable:
  en: 'Store purchases aren’t available. Contact support to activate your plan.'
  es: 'Las compras en la tienda no están disponibles. Contacta con soporte para activar tu plan.'
  fr: 'Les achats intégrés ne sont pas disponibles. Contactez l’assistance pour activer votre abonnement.'
  de: 'Käufe im Store sind nicht verfügbar. Wende dich an den Support, um dein Abo zu aktivieren.'
  pt-BR: 'As compras na loja não estão disponíveis. Fale com o suporte para ativar seu plano.'
  it: 'Gli acquisti nello store non sono disponibili. Contatta l’assistenza per attivare il piano.'
  ja: 'ストアでの購入は利用できません。プランの有効化はサポートにご連絡ください。'
  zh-Hans: '暂不支持应用商店购买，请联系客服开通套餐。'
