_version: 2

pages.actions.open_app:
  en: 'Back to the app'
  es: 'Volver a la app'
  fr: 'Retour à l’application'
  de: 'Zurück zur App'
  pt-BR: 'Voltar para o app'
  it: 'Torna all’app'
  ja: 'アプリに戻る'
  zh-Hans: '返回应用'

pages.actions.retry:
  en: 'Reload the page'
  es: 'Volver a cargar'
  fr: 'Actualiser la page'
  de: 'Seite neu laden'
  pt-BR: 'Recarregar a página'
  it: 'Ricarica la pagina'
  ja: '再読み込み'
  zh-Hans: '刷新页面'
