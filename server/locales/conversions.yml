_version: 2

errors.conversion_not_pending:
  en: 'This conversion has already been approved, rejected or voided.'
  es: 'Esta conversión ya se aprobó, se rechazó o se anuló.'
  fr: 'Cette conversion a déjà été validée, refusée ou annulée.'
  de: 'Diese Conversion wurde bereits freigegeben, abgelehnt oder storniert.'
  pt-BR: 'Esta conversão já foi aprovada, recusada ou anulada.'
  it: 'Questa conversione è già stata approvata, rifiutata o annullata.'
  ja: 'この成果はすでに承認、否認、または無効化されています。'
  zh-Hans: '该转化已通过、已拒绝或已作废。'

errors.sale_campaign_not_active:
  en: 'This campaign isn’t active. Publish it to record sales.'
  es: 'Esta campaña no está activa. Publícala para registrar ventas.'
  fr: 'Cette campagne n’est pas active. Publiez-la pour enregistrer des ventes.'
  de: 'Diese Kampagne ist nicht aktiv. Veröffentliche sie, um Verkäufe zu erfassen.'
  pt-BR: 'Esta campanha não está ativa. Publique-a para registrar vendas.'
  it: 'Questa campagna non è attiva. Pubblicala per registrare le vendite.'
  ja: 'この案件は公開されていません。売上を記録するには公開してください。'
  zh-Hans: '该活动未在进行中。发布后即可登记销售。'

errors.link_codes_not_accepted:
  en: 'This campaign doesn’t accept codes. Edit it and turn on Sales by code.'
  es: 'Esta campaña no acepta códigos. Edítala y activa Ventas por código.'
  fr: 'Cette campagne n’accepte pas les codes. Modifiez-la et activez Ventes par code.'
  de: 'Diese Kampagne akzeptiert keine Codes. Bearbeite sie und aktiviere „Verkäufe per Code“.'
  pt-BR: 'Esta campanha não aceita códigos. Edite-a e ative Vendas por código.'
  it: 'Questa campagna non accetta codici. Modificala e attiva Vendite con codice.'
  ja: 'この案件は紹介コードに対応していません。案件を編集して「紹介コードでの売上」をオンにしてください。'
  zh-Hans: '该活动不接受推广码。请编辑活动并开启“推广码销售”。'

fields.link_code_not_found:
  en: 'No promoter of this campaign has that code.'
  es: 'Ningún afiliado de esta campaña tiene ese código.'
  fr: 'Aucun affilié de cette campagne n’a ce code.'
  de: 'Kein Affiliate dieser Kampagne hat diesen Code.'
  pt-BR: 'Nenhum afiliado desta campanha tem esse código.'
  it: 'Nessun affiliato di questa campagna ha questo codice.'
  ja: 'この案件にその紹介コードは登録されていません。'
  zh-Hans: '该活动中没有这个推广码。'
