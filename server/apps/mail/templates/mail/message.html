<!doctype html>
<html lang="{{ content.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F4F7;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#111827">
  <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px">
    <tr>
      <td style="padding:20px 28px;background:#0B0E14;border-radius:16px 16px 0 0">
        <span style="font-size:22px;font-weight:800;color:#E3BC4A">Damga</span>
        <span style="font-size:14px;color:#9CA3AF">&nbsp;{{ city_name }}</span>
      </td>
    </tr>
    {% if content.image_url %}
    <tr><td><img src="{{ content.image_url }}" alt="" width="520" style="display:block;width:100%"></td></tr>
    {% endif %}
    <tr>
      <td style="padding:28px;background:#FFFFFF;border-radius:0 0 16px 16px">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;font-weight:800">{{ content.heading }}</h1>
        <p style="margin:0;font-size:16px;line-height:24px;color:#596170">{{ content.body|linebreaksbr }}</p>
        {% if content.code %}
        <p style="margin:24px 0 0;padding:18px;border-radius:14px;background:#F3F4F7;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">{{ content.code }}</p>
        {% endif %}
        {% if content.button_url %}
        <p style="margin:24px 0 0"><a href="{{ content.button_url }}" style="display:inline-block;padding:14px 24px;border-radius:14px;background:#2F5FCC;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none">{{ content.button_label }}</a></p>
        {% endif %}
      </td>
    </tr>
    {% if content.unsubscribe_url %}
    <tr><td align="center" style="padding:16px"><a href="{{ content.unsubscribe_url }}" style="font-size:13px;color:#596170">{{ unsubscribe_label }}</a></td></tr>
    {% endif %}
  </table>
</body>
</html>
