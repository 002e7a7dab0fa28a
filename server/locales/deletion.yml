_version: 2

errors.withdrawal_in_progress:
  en: 'A withdrawal is still on its way. You can delete your account once it’s finished.'
  es: 'Tienes un retiro en curso. Podrás eliminar tu cuenta cuando finalice.'
  fr: 'Un retrait est en cours. Vous pourrez supprimer votre compte une fois qu’il sera terminé.'
  de: 'Eine Auszahlung läuft noch. Sobald sie abgeschlossen ist, kannst du dein Konto löschen.'
  pt-BR: 'Há um saque em andamento. Você poderá excluir sua conta quando ele for concluído.'
  it: 'C’è un prelievo in corso. Potrai eliminare l’account quando sarà concluso.'
  ja: '処理中の出金があります。完了後にアカウントを削除できます。'
  zh-Hans: '有一笔提现正在处理中，完成后即可注销账户。'
