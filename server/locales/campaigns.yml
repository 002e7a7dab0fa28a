_version: 2

errors.plan_required:
  en: 'You need an active plan to create and publish campaigns.'
  es: 'Necesitas un plan activo para crear y publicar campañas.'
  fr: 'Un abonnement actif est nécessaire pour créer et publier des campagnes.'
  de: 'Du brauchst ein aktives Abo, um Kampagnen zu erstellen und zu veröffentlichen.'
  pt-BR: 'Você precisa de um plano ativo para criar e publicar campanhas.'
  it: 'Per creare e pubblicare campagne serve un piano attivo.'
  ja: '案件の作成と公開には、有効なプランが必要です。'
  zh-Hans: '需要有效的套餐才能创建和发布活动。'

errors.budget_cap_reached:
  en: 'This month’s budget is used up. Raise or remove the cap, or publish next month.'
  es: 'El presupuesto de este mes se ha agotado. Aumenta o quita el límite, o publica el mes que viene.'
  fr: 'Le budget de ce mois est épuisé. Augmentez ou supprimez le plafond, ou publiez le mois prochain.'
  de: 'Das Budget für diesen Monat ist aufgebraucht. Erhöhe oder entferne das Limit, oder veröffentliche nächsten Monat.'
  pt-BR: 'O orçamento deste mês acabou. Aumente ou remova o limite, ou publique no próximo mês.'
  it: 'Il budget di questo mese è esaurito. Aumenta o rimuovi il limite, oppure pubblica il mese prossimo.'
  ja: '今月の予算上限に達しました。上限を引き上げるか解除する、または来月に公開してください。'
  zh-Hans: '本月预算已用完。请提高或取消上限，或于下月发布。'

errors.campaign_archived:
  en: 'This campaign is archived and can’t be changed.'
  es: 'Esta campaña está archivada y no se puede modificar.'
  fr: 'Cette campagne est archivée et ne peut plus être modifiée.'
  de: 'Diese Kampagne ist archiviert und kann nicht mehr geändert werden.'
  pt-BR: 'Esta campanha está arquivada e não pode ser alterada.'
  it: 'Questa campagna è archiviata e non può essere modificata.'
  ja: 'この案件は終了しているため変更できません。'
  zh-Hans: '此活动已归档，无法更改。'

errors.campaign_not_active:
  en: 'This campaign isn’t active right now.'
  es: 'Esta campaña no está activa en este momento.'
  fr: 'Cette campagne n’est pas active pour le moment.'
  de: 'Diese Kampagne ist derzeit nicht aktiv.'
  pt-BR: 'Esta campanha não está ativa no momento.'
  it: 'Questa campagna al momento non è attiva.'
  ja: 'この案件は現在公開されていません。'
  zh-Hans: '此活动目前未在进行中。'

fields.destination_required:
  en: 'Enter the page that links should open, or turn on Sales by code.'
  es: 'Escribe la página que abrirán los enlaces o activa Ventas por código.'
  fr: 'Saisissez la page à ouvrir ou activez Ventes par code.'
  de: 'Gib die Zielseite der Links ein oder aktiviere „Verkäufe per Code“.'
  pt-BR: 'Informe a página que os links abrem ou ative Vendas por código.'
  it: 'Inserisci la pagina da aprire o attiva Vendite con codice.'
  ja: 'リンク先を入力するか、「紹介コードでの売上」をオンにしてください。'
  zh-Hans: '请输入落地页，或开启“推广码销售”。'

fields.percent_out_of_range:
  en: 'Enter a percentage above 0 and up to 100.'
  es: 'Escribe un porcentaje mayor que 0 y de hasta 100.'
  fr: 'Saisissez un pourcentage supérieur à 0 et de 100 au maximum.'
  de: 'Gib einen Prozentsatz über 0 und bis höchstens 100 ein.'
  pt-BR: 'Informe uma porcentagem maior que 0 e de até 100.'
  it: 'Inserisci una percentuale maggiore di 0 e non superiore a 100.'
  ja: '0より大きく100以下の料率を入力してください。'
  zh-Hans: '请输入大于 0 且不超过 100 的百分比。'

fields.percent_too_precise:
  en: 'A percentage has at most %{max} decimals.'
  es: 'Un porcentaje admite %{max} decimales como máximo.'
  fr: 'Un pourcentage comporte %{max} décimales au maximum.'
  de: 'Ein Prozentsatz hat höchstens %{max} Nachkommastellen.'
  pt-BR: 'Uma porcentagem tem no máximo %{max} casas decimais.'
  it: 'Una percentuale può avere al massimo %{max} decimali.'
  ja: '料率は小数点以下%{max}桁までです。'
  zh-Hans: '百分比最多保留 %{max} 位小数。'

fields.days_out_of_range:
  en: 'Enter %{min} to %{max} days.'
  es: 'Escribe de %{min} a %{max} días.'
  fr: 'Saisissez une durée de %{min} à %{max} jours.'
  de: 'Gib %{min} bis %{max} Tage ein.'
  pt-BR: 'Informe de %{min} a %{max} dias.'
  it: 'Inserisci da %{min} a %{max} giorni.'
  ja: '%{min}〜%{max}日で入力してください。'
  zh-Hans: '请输入 %{min} 至 %{max} 天。'

fields.fixed_after_publication:
  en: 'The currency and commission type can’t change once a campaign has been published.'
  es: 'La moneda y el tipo de comisión no se pueden cambiar una vez publicada la campaña.'
  fr: 'La devise et le type de commission ne peuvent plus changer une fois la campagne publiée.'
  de: 'Währung und Provisionsart lassen sich nach der Veröffentlichung nicht mehr ändern.'
  pt-BR: 'A moeda e o tipo de comissão não podem mudar depois que a campanha é publicada.'
  it: 'Valuta e tipo di commissione non si possono cambiare dopo la pubblicazione della campagna.'
  ja: '案件の公開後は、通貨と報酬タイプを変更できません。'
  zh-Hans: '活动发布后，无法更改货币和佣金类型。'

fields.unsupported_period:
  en: 'Choose 7, 30 or 90 days.'
  es: 'Elige 7, 30 o 90 días.'
  fr: 'Choisissez 7, 30 ou 90 jours.'
  de: 'Wähle 7, 30 oder 90 Tage.'
  pt-BR: 'Escolha 7, 30 ou 90 dias.'
  it: 'Scegli 7, 30 o 90 giorni.'
  ja: '7日、30日、90日のいずれかを選択してください。'
  zh-Hans: '请选择 7 天、30 天或 90 天。'
