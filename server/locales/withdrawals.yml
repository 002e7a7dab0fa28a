_version: 2

errors.already_withdrawn_this_week:
  en: 'You’ve already withdrawn this week. Withdrawals reopen on Monday (UTC).'
  es: 'Ya has hecho un retiro esta semana. Podrás volver a retirar el lunes (UTC).'
  fr: 'Vous avez déjà effectué un retrait cette semaine. Le prochain sera possible lundi (UTC).'
  de: 'Du hast diese Woche schon eine Auszahlung angefordert. Die nächste ist ab Montag (UTC) möglich.'
  pt-BR: 'Você já fez um saque nesta semana. Os saques reabrem na segunda-feira (UTC).'
  it: 'Hai già prelevato questa settimana. Potrai prelevare di nuovo da lunedì (UTC).'
  ja: '今週はすでに出金しています。次回は月曜日（UTC）から出金できます。'
  zh-Hans: '本周已提现，下周一（UTC）起可再次提现。'

errors.below_minimum:
  en: 'You need at least %{min} available in one currency to withdraw.'
  es: 'Para retirar, necesitas un saldo disponible de al menos %{min} en una moneda.'
  fr: 'Pour effectuer un retrait, il vous faut un solde disponible d’au moins %{min} dans une devise.'
  de: 'Für eine Auszahlung müssen in einer Währung mindestens %{min} verfügbar sein.'
  pt-BR: 'Para sacar, você precisa de um saldo disponível de pelo menos %{min} em uma moeda.'
  it: 'Per prelevare serve un saldo disponibile di almeno %{min} in una valuta.'
  ja: '出金するには、いずれかの通貨で出金可能額が%{min}以上必要です。'
  zh-Hans: '任一币种的可提现余额达到 %{min} 后才能提现。'

errors.payout_email_missing:
  en: 'Set a payout email before you withdraw.'
  es: 'Configura un correo de cobro antes de retirar.'
  fr: 'Indiquez un e-mail de versement avant d’effectuer un retrait.'
  de: 'Lege zuerst eine Auszahlungs-E-Mail fest.'
  pt-BR: 'Defina um e-mail de recebimento antes de sacar.'
  it: 'Imposta un’email di accredito prima di prelevare.'
  ja: '出金する前に、受取用メールアドレスを設定してください。'
  zh-Hans: '提现前请先设置收款邮箱。'
