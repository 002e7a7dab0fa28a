_version: 2

pages.statement_expired.title:
  en: 'This download link has expired'
  es: 'Este enlace de descarga ha caducado'
  fr: 'Ce lien de téléchargement a expiré'
  de: 'Dieser Download-Link ist abgelaufen'
  pt-BR: 'Este link de download expirou'
  it: 'Questo link di download è scaduto'
  ja: 'ダウンロードリンクの有効期限が切れました'
  zh-Hans: '下载链接已失效'

pages.statement_expired.message:
  en: 'Go back to the app and download the statement again.'
  es: 'Vuelve a la app y descarga el extracto de nuevo.'
  fr: 'Retournez dans l’application et téléchargez à nouveau le relevé.'
  de: 'Kehre zur App zurück und lade den Auszug erneut herunter.'
  pt-BR: 'Volte para o app e baixe o extrato novamente.'
  it: 'Torna all’app e scarica di nuovo l’estratto.'
  ja: 'アプリに戻って、もう一度明細をダウンロードしてください。'
  zh-Hans: '请返回应用重新下载对账单。'

statements.date:
  en: 'Date (UTC)'
  es: 'Fecha (UTC)'
  fr: 'Date (UTC)'
  de: 'Datum (UTC)'
  pt-BR: 'Data (UTC)'
  it: 'Data (UTC)'
  ja: '日時（UTC）'
  zh-Hans: '时间（UTC）'

statements.campaign:
  en: 'Campaign'
  es: 'Campaña'
  fr: 'Campagne'
  de: 'Kampagne'
  pt-BR: 'Campanha'
  it: 'Campagna'
  ja: '案件'
  zh-Hans: '活动'

statements.brand:
  en: 'Brand'
  es: 'Marca'
  fr: 'Marque'
  de: 'Marke'
  pt-BR: 'Marca'
  it: 'Brand'
  ja: 'ブランド'
  zh-Hans: '品牌'

statements.promoter:
  en: 'Promoter'
  es: 'Afiliado'
  fr: 'Affilié'
  de: 'Affiliate'
  pt-BR: 'Afiliado'
  it: 'Affiliato'
  ja: 'パートナー'
  zh-Hans: '推广者'

statements.link_code:
  en: 'Link code'
  es: 'Código del afiliado'
  fr: 'Code de l’affilié'
  de: 'Affiliate-Code'
  pt-BR: 'Código do afiliado'
  it: 'Codice dell’affiliato'
  ja: '紹介コード'
  zh-Hans: '推广码'

statements.order_ref:
  en: 'Order reference'
  es: 'Referencia del pedido'
  fr: 'Référence de commande'
  de: 'Bestellnummer'
  pt-BR: 'Referência do pedido'
  it: 'Riferimento ordine'
  ja: '注文番号'
  zh-Hans: '订单号'

statements.sale_amount:
  en: 'Sale amount'
  es: 'Importe de la venta'
  fr: 'Montant de la vente'
  de: 'Verkaufsbetrag'
  pt-BR: 'Valor da venda'
  it: 'Importo della vendita'
  ja: '売上金額'
  zh-Hans: '销售金额'

statements.refunded_amount:
  en: 'Refunded amount'
  es: 'Importe reembolsado'
  fr: 'Montant remboursé'
  de: 'Erstatteter Betrag'
  pt-BR: 'Valor reembolsado'
  it: 'Importo rimborsato'
  ja: '返金額'
  zh-Hans: '退款金额'

statements.commission:
  en: 'Commission'
  es: 'Comisión'
  fr: 'Commission'
  de: 'Provision'
  pt-BR: 'Comissão'
  it: 'Commissione'
  ja: '報酬'
  zh-Hans: '佣金'

statements.requested_amount:
  en: 'Requested amount'
  es: 'Importe solicitado'
  fr: 'Montant demandé'
  de: 'Angeforderter Betrag'
  pt-BR: 'Valor solicitado'
  it: 'Importo richiesto'
  ja: '申請額'
  zh-Hans: '申请金额'

statements.amount:
  en: 'Amount'
  es: 'Importe'
  fr: 'Montant'
  de: 'Betrag'
  pt-BR: 'Valor'
  it: 'Importo'
  ja: '金額'
  zh-Hans: '金额'

statements.currency:
  en: 'Currency'
  es: 'Moneda'
  fr: 'Devise'
  de: 'Währung'
  pt-BR: 'Moeda'
  it: 'Valuta'
  ja: '通貨'
  zh-Hans: '币种'

statements.status:
  en: 'Status'
  es: 'Estado'
  fr: 'Statut'
  de: 'Status'
  pt-BR: 'Status'
  it: 'Stato'
  ja: 'ステータス'
  zh-Hans: '状态'

statements.approved_at:
  en: 'Approved (UTC)'
  es: 'Fecha de aprobación (UTC)'
  fr: 'Date de validation (UTC)'
  de: 'Freigegeben am (UTC)'
  pt-BR: 'Data de aprovação (UTC)'
  it: 'Data di approvazione (UTC)'
  ja: '承認日時（UTC）'
  zh-Hans: '通过时间（UTC）'

statements.completed_at:
  en: 'Completed (UTC)'
  es: 'Fecha de finalización (UTC)'
  fr: 'Date de clôture (UTC)'
  de: 'Abgeschlossen am (UTC)'
  pt-BR: 'Data de conclusão (UTC)'
  it: 'Data di completamento (UTC)'
  ja: '完了日時（UTC）'
  zh-Hans: '完成时间（UTC）'

statements.payout_email:
  en: 'Payout email'
  es: 'Correo de cobro'
  fr: 'E-mail de versement'
  de: 'Auszahlungs-E-Mail'
  pt-BR: 'E-mail de recebimento'
  it: 'Email di accredito'
  ja: '受取用メールアドレス'
  zh-Hans: '收款邮箱'

statements.reason:
  en: 'Reason'
  es: 'Motivo'
  fr: 'Motif'
  de: 'Grund'
  pt-BR: 'Motivo'
  it: 'Motivo'
  ja: '理由'
  zh-Hans: '原因'

statements.reference:
  en: 'Reference'
  es: 'Referencia'
  fr: 'Référence'
  de: 'Referenz'
  pt-BR: 'Referência'
  it: 'Riferimento'
  ja: '参照番号'
  zh-Hans: '参考号'

statements.withdrawal_id:
  en: 'Withdrawal ID'
  es: 'ID del retiro'
  fr: 'ID du retrait'
  de: 'Auszahlungs-ID'
  pt-BR: 'ID do saque'
  it: 'ID del prelievo'
  ja: '出金ID'
  zh-Hans: '提现 ID'

statements.id:
  en: 'ID'
  es: 'ID'
  fr: 'ID'
  de: 'ID'
  pt-BR: 'ID'
  it: 'ID'
  ja: 'ID'
  zh-Hans: 'ID'

statements.statuses.pending:
  en: 'Pending'
  es: 'Pendiente'
  fr: 'En attente'
  de: 'Offen'
  pt-BR: 'Pendente'
  it: 'In sospeso'
  ja: '承認待ち'
  zh-Hans: '待审核'

statements.statuses.awaiting_funds:
  en: 'Awaiting brand funds'
  es: 'A la espera de fondos de la marca'
  fr: 'En attente des fonds de la marque'
  de: 'Wartet auf Guthaben der Marke'
  pt-BR: 'Aguardando saldo da marca'
  it: 'In attesa dei fondi del brand'
  ja: 'ブランドの入金待ち'
  zh-Hans: '等待品牌充值'

statements.statuses.approved:
  en: 'Approved'
  es: 'Aprobado'
  fr: 'Validé'
  de: 'Freigegeben'
  pt-BR: 'Aprovado'
  it: 'Approvato'
  ja: '承認済み'
  zh-Hans: '已通过'

statements.statuses.rejected:
  en: 'Rejected'
  es: 'Rechazado'
  fr: 'Refusé'
  de: 'Abgelehnt'
  pt-BR: 'Recusado'
  it: 'Rifiutato'
  ja: '否認'
  zh-Hans: '已拒绝'

statements.statuses.voided:
  en: 'Voided'
  es: 'Anulado'
  fr: 'Annulé'
  de: 'Storniert'
  pt-BR: 'Anulado'
  it: 'Annullato'
  ja: '無効'
  zh-Hans: '已作废'

statements.statuses.requested:
  en: 'Requested'
  es: 'Solicitado'
  fr: 'Demandé'
  de: 'Angefordert'
  pt-BR: 'Solicitado'
  it: 'Richiesto'
  ja: '申請済み'
  zh-Hans: '已申请'

statements.statuses.processing:
  en: 'Processing'
  es: 'En proceso'
  fr: 'En cours'
  de: 'In Bearbeitung'
  pt-BR: 'Processando'
  it: 'In corso'
  ja: '処理中'
  zh-Hans: '处理中'

statements.statuses.paid:
  en: 'Paid'
  es: 'Pagado'
  fr: 'Payé'
  de: 'Ausgezahlt'
  pt-BR: 'Pago'
  it: 'Pagato'
  ja: '支払い済み'
  zh-Hans: '已支付'

statements.statuses.failed:
  en: 'Failed'
  es: 'Fallido'
  fr: 'Échec'
  de: 'Fehlgeschlagen'
  pt-BR: 'Falhou'
  it: 'Non riuscito'
  ja: '失敗'
  zh-Hans: '失败'

statements.statuses.created:
  en: 'Awaiting payment'
  es: 'Pendiente de pago'
  fr: 'Paiement attendu'
  de: 'Zahlung ausstehend'
  pt-BR: 'Aguardando pagamento'
  it: 'Pagamento atteso'
  ja: '入金待ち'
  zh-Hans: '等待付款'

statements.statuses.completed:
  en: 'Completed'
  es: 'Completado'
  fr: 'Terminé'
  de: 'Abgeschlossen'
  pt-BR: 'Concluído'
  it: 'Completato'
  ja: '完了'
  zh-Hans: '已完成'

statements.statuses.refunded:
  en: 'Refunded'
  es: 'Reembolsado'
  fr: 'Remboursé'
  de: 'Erstattet'
  pt-BR: 'Reembolsado'
  it: 'Rimborsato'
  ja: '返金済み'
  zh-Hans: '已退款'
