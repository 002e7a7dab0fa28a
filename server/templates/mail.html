{# Tables and inline styles work in every mail client. The style sheet is for those that keep it. -#}
{% let font = "font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif"|safe -%}
<!doctype html>
<html lang="{{ language_tag }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="format-detection" content="telephone=no">
    <title>{{ title }}</title>
    <style>
      :root { color-scheme: light dark; }
      a[x-apple-data-detectors] { color: inherit !important; text-decoration: none !important; }
      td { text-wrap: balance; word-break: auto-phrase; }
      @media (prefers-color-scheme: dark) {
        .background { background: #04050a !important; }
        .card { background: #151922 !important; border-color: #2a3040 !important; }
        .heading { color: #eff1f5 !important; }
        .text { color: #a6acba !important; }
        .code { background: #ecdfc4 !important; color: #10131b !important; }
        .warning { background: #1d222e !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; background: #edf0f5">
    {#- The preheader, which an inbox shows after the subject. Its padding displaces the body's text. #}
    <div style="display: none; mso-hide: all">{{ message }}{% for _ in 0..60 %}&zwnj;&nbsp;{% endfor %}</div>
    <table class="background" lang="{{ language_tag }}" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #edf0f5">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <!--[if mso]><table role="presentation" width="440" cellpadding="0" cellspacing="0"><tr><td><![endif]-->
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; table-layout: fixed">
            <tr>
              <td class="heading" align="center" translate="no" style="padding-bottom: 20px; {{ font }}; font-size: 24px; font-weight: 700; letter-spacing: -0.5px; color: #1b2940">vouchmint</td>
            </tr>
            <tr>
              <td class="card" style="padding: 28px 22px 22px; border: 1px solid #dce1eb; border-radius: 26px; background: #ffffff">
                <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
                  <tr>
                    <td align="center" style="padding-bottom: 22px; {{ font }}">
                      <h1 class="heading" style="margin: 0; font-size: 22px; line-height: 28px; color: #1b2940">{{ title }}</h1>
                      <p class="text" style="margin: 8px 0 0; font-size: 16px; line-height: 24px; color: #424f68">{{ message }}</p>
                    </td>
                  </tr>
                  {%- if let Some(code) = code %}
                  <tr>
                    {#- No gradient: a client that inverts colours would darken the text and keep the image. #}
                    <td class="code" align="center" style="padding: 18px 0 18px 8px; border-radius: 18px; background: #2d4263; {{ font }}; font-size: 36px; line-height: 44px; font-weight: 700; letter-spacing: 8px; color: #ffffff"><span style="-webkit-user-select: all; user-select: all">{{ code }}</span></td>
                  </tr>
                  <tr><td height="12"></td></tr>
                  {%- endif %}
                  <tr>
                    <td class="text warning" align="center" style="padding: 14px 16px; border-radius: 18px; background: #eef1f6; {{ font }}; font-size: 14px; line-height: 21px; color: #424f68">{{ warning }}</td>
                  </tr>
                </table>
              </td>
            </tr>
            <tr>
              <td class="text" align="center" style="padding: 20px 22px 0; {{ font }}; font-size: 13px; line-height: 18px; color: #424f68; word-wrap: break-word">{{ footer }}</td>
            </tr>
          </table>
          <!--[if mso]></td></tr></table><![endif]-->
        </td>
      </tr>
    </table>
  </body>
</html>
