_version: 2

pages.link_not_found.title:
  en: 'We can’t find this link'
  es: 'No encontramos este enlace'
  fr: 'Ce lien est introuvable'
  de: 'Wir finden diesen Link nicht'
  pt-BR: 'Não encontramos este link'
  it: 'Non troviamo questo link'
  ja: 'リンクが見つかりません'
  zh-Hans: '找不到此链接'

pages.link_not_found.message:
  en: 'It may be mistyped or no longer in use. Check the address, or ask the person who shared it for a new one.'
  es: 'Puede que esté mal escrito o que ya no se use. Revisa la dirección o pide uno nuevo a quien lo compartió.'
  fr: 'Il est peut-être mal saisi ou n’est plus utilisé. Vérifiez l’adresse ou demandez un nouveau lien à la personne qui l’a partagé.'
  de: 'Vielleicht enthält er einen Tippfehler oder wird nicht mehr verwendet. Prüfe die Adresse oder bitte die Person, die ihn geteilt hat, um einen neuen.'
  pt-BR: 'Ele pode ter sido digitado errado ou não estar mais em uso. Confira o endereço ou peça um novo a quem o compartilhou.'
  it: 'Potrebbe contenere un errore o non essere più in uso. Controlla l’indirizzo o chiedine uno nuovo a chi l’ha condiviso.'
  ja: 'URLが間違っているか、現在は使われていない可能性があります。URLを確認するか、共有した方に新しいリンクをお尋ねください。'
  zh-Hans: '链接可能输入有误或已停用。请检查网址，或向分享者索取新链接。'

pages.link_unavailable.title:
  en: 'Try again in a moment'
  es: 'Vuelve a intentarlo en un momento'
  fr: 'Réessayez dans un instant'
  de: 'Versuche es gleich noch einmal'
  pt-BR: 'Tente de novo em instantes'
  it: 'Riprova tra un momento'
  ja: 'しばらくしてからお試しください'
  zh-Hans: '请稍后重试'

pages.link_unavailable.message:
  en: 'We couldn’t open this link just now. Wait a few seconds, then reload the page.'
  es: 'No pudimos abrir este enlace. Espera unos segundos y vuelve a cargar la página.'
  fr: 'Nous n’avons pas pu ouvrir ce lien. Patientez quelques secondes, puis actualisez la page.'
  de: 'Wir konnten diesen Link gerade nicht öffnen. Warte ein paar Sekunden und lade die Seite neu.'
  pt-BR: 'Não foi possível abrir este link agora. Aguarde alguns segundos e recarregue a página.'
  it: 'Non siamo riusciti ad aprire questo link. Attendi qualche secondo e ricarica la pagina.'
  ja: 'リンクを開けませんでした。数秒待ってから、ページを再読み込みしてください。'
  zh-Hans: '暂时无法打开此链接。请等待几秒后刷新页面。'

pages.offer.instruction:
  en: 'Show this at the counter'
  es: 'Muestra esto en caja'
  fr: 'À présenter en caisse'
  de: 'An der Kasse vorzeigen'
  pt-BR: 'Mostre isto no caixa'
  it: 'Mostralo alla cassa'
  ja: 'お会計時にご提示ください'
  zh-Hans: '结账时请出示此码'

pages.offer.hint:
  en: 'Staff can scan it or type the code. Take a screenshot to keep it handy.'
  es: 'El personal puede escanearlo o escribir el código. Haz una captura para tenerlo a mano.'
  fr: 'Le personnel peut le scanner ou saisir le code. Faites une capture d’écran pour le garder sous la main.'
  de: 'Das Personal kann den Code scannen oder eintippen. Mit einem Screenshot hast du ihn griffbereit.'
  pt-BR: 'A equipe pode escanear ou digitar o código. Faça uma captura de tela para tê-lo à mão.'
  it: 'Il personale può scansionare o digitare il codice. Fai uno screenshot per averlo a portata di mano.'
  ja: 'スタッフがコードを読み取るか入力します。スクリーンショットを保存しておくと便利です。'
  zh-Hans: '店员可扫码或输入推广码。建议截图保存，方便使用。'

pages.offer.qr_code_label:
  en: 'QR code of this offer'
  es: 'Código QR de esta oferta'
  fr: 'Code QR de cette offre'
  de: 'QR-Code dieses Angebots'
  pt-BR: 'QR code desta oferta'
  it: 'Codice QR di questa offerta'
  ja: 'このオファーのQRコード'
  zh-Hans: '此活动的二维码'

pages.offer.about:
  en: 'About this offer'
  es: 'Acerca de esta oferta'
  fr: 'À propos de cette offre'
  de: 'Über dieses Angebot'
  pt-BR: 'Sobre esta oferta'
  it: 'Informazioni sull’offerta'
  ja: 'このオファーについて'
  zh-Hans: '活动介绍'

pages.offer.website:
  en: 'Visit the website'
  es: 'Visitar el sitio web'
  fr: 'Visiter le site web'
  de: 'Website besuchen'
  pt-BR: 'Visitar o site'
  it: 'Visita il sito web'
  ja: 'ウェブサイトを見る'
  zh-Hans: '访问网站'

pages.offer_inactive.title:
  en: 'This offer isn’t available right now'
  es: 'Esta oferta no está disponible ahora'
  fr: 'Cette offre n’est pas disponible pour le moment'
  de: 'Dieses Angebot ist derzeit nicht verfügbar'
  pt-BR: 'Esta oferta não está disponível no momento'
  it: 'Questa offerta al momento non è disponibile'
  ja: 'このオファーは現在ご利用いただけません'
  zh-Hans: '此活动目前不可用'

pages.offer_inactive.message:
  en: 'The business has paused or ended it. Ask them what they offer today.'
  es: 'El negocio la ha pausado o finalizado. Pregunta allí por sus ofertas actuales.'
  fr: 'L’établissement l’a suspendue ou arrêtée. Renseignez-vous sur ses offres du moment.'
  de: 'Das Geschäft hat es pausiert oder beendet. Frag dort nach aktuellen Angeboten.'
  pt-BR: 'O estabelecimento a pausou ou encerrou. Pergunte pelas ofertas atuais.'
  it: 'L’attività l’ha sospesa o conclusa. Chiedi quali sono le offerte in corso.'
  ja: 'お店が一時停止または終了しました。最新の情報はお店にお問い合わせください。'
  zh-Hans: '商家已暂停或结束此活动。请向商家咨询最新活动。'
