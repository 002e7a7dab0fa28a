<a class="button app-link" href="vouchmint://">{{ language.translate("pages.actions.open_app") }}</a>
