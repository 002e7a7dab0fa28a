{# Mail clients ignore style sheets and modern layout, hence the tables and inline styles. -#}
<!doctype html>
<html lang="{{ language_tag }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ title }}</title>
  </head>
  <body style="margin: 0; background: #edf0f5">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; color: #1b2940; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
            <tr>
              <td style="padding: 0 8px 16px; font-size: 20px; font-weight: 700">Vouchmint</td>
            </tr>
            <tr>
              <td style="padding: 28px 24px; border-radius: 26px; background: #ffffff">
                <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ title }}</h1>
                <p style="margin: 8px 0 0; font-size: 15px; line-height: 22px; color: #424f68">{{ message }}</p>
                {% if let Some(code) = code %}
                <p style="margin: 20px 0 0; padding: 20px 0; border-radius: 18px; background: #2d4263; color: #ffffff; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
                {% endif %}
                <p style="margin: 20px 0 0; font-size: 13px; line-height: 18px; color: #424f68">{{ warning }}</p>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
