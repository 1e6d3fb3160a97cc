<!doctype html>
<html lang="{{ text.language_tag }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.heading }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #fbf7f1">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="width: 100%; max-width: 440px; font-family: Inter, -apple-system, Roboto, Arial, sans-serif; color: #1d1a26; text-align: center"
    >
      <tr>
        <td style="padding-bottom: 20px; font-size: 24px; font-weight: 700; color: #4b3fd6">Dibsbook</td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; background: #ffffff; border: 1px solid #e9e1d5; border-radius: 16px">
          <h1 style="margin: 0; font-size: 19px">{{ text.heading }}</h1>
          <p style="margin: 16px 0; padding: 16px 0 16px 8px; background: #eceafd; border-radius: 14px; font-size: 36px; font-weight: 700; letter-spacing: 8px; color: #4b3fd6">{{ code }}</p>
          <p style="margin: 0; font-size: 15px; line-height: 22px">{{ text.instruction }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 24px 0; font-size: 13px; line-height: 19px; color: #5c5666">{{ text.warning }}</td>
      </tr>
    </table>
  </body>
</html>
