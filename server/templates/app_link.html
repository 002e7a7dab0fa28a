<a class="button app-link" href="vouchmint://">{{ language.translate_key("pages.actions.open_app") }}</a>
