_version: 2
errors.conversion_not_pending:
  en: This conversion has already been approved, rejected or voided.
  es: Esta conversión ya se aprobó, se rechazó o se anuló.
  fr: Cette conversion a déjà été validée, refusée ou annulée.
  de: Diese Conversion wurde bereits freigegeben, abgelehnt oder storniert.
  pt-BR: Esta conversão já foi aprovada, recusada ou anulada.
  it: Questa conversione è già stata approvata, rifiutata o annullata.
  ja: この成果はすでに承認、否認、または取り消しされています。
  zh-Hans: 该转化已通过、已拒绝或已作废。
errors.sale_campaign_not_active:
  en: This campaign is not active. Publish it to record sales.
  es: Esta campaña no está activa. Publícala para registrar ventas.
  fr: Cette campagne n’est pas active. Publiez-la pour enregistrer des ventes.
  de: Diese Kampagne ist nicht aktiv. Veröffentliche sie, um Verkäufe zu erfassen.
  pt-BR: Esta campanha não está ativa. Publique-a para registrar vendas.
  it: Questa campagna non è attiva. Pubblicala per registrare le vendite.
  ja: このキャンペーンは公開されていません。売上を記録するには公開してください。
  zh-Hans: 该活动未在进行中。发布后即可登记销售。
errors.link_codes_not_accepted:
  en: This campaign does not accept codes. Turn on sales by code in its settings.
  es: Esta campaña no acepta códigos. Activa las ventas con código en sus ajustes.
  fr: Cette campagne n’accepte pas les codes. Activez les ventes par code dans ses réglages.
  de: Diese Kampagne akzeptiert keine Codes. Aktiviere Verkäufe per Code in ihren Einstellungen.
  pt-BR: Esta campanha não aceita códigos. Ative as vendas por código nas configurações dela.
  it: Questa campagna non accetta codici. Attiva le vendite con codice nelle sue impostazioni.
  ja: このキャンペーンはコードに対応していません。設定でコードによる売上をオンにしてください。
  zh-Hans: 该活动不接受推广码。请在活动设置中开启推广码销售。
fields.link_code_not_found:
  en: No promoter of this campaign has that code.
  es: Ningún promotor de esta campaña tiene ese código.
  fr: Aucun ambassadeur de cette campagne n’a ce code.
  de: Kein Promoter dieser Kampagne hat diesen Code.
  pt-BR: Nenhum divulgador desta campanha tem esse código.
  it: Nessun promoter di questa campagna ha questo codice.
  ja: このキャンペーンにそのコードは登録されていません。
  zh-Hans: 该活动中没有这个推广码。
