{{ if eq (print .Data.locale) "en" }}
<p>Enter this code in the app to confirm your address:</p>
<p style="font-size: 28px; font-weight: 700; letter-spacing: 6px">{{ .Token }}</p>
<p><a href="{{ .ConfirmationURL }}">Or continue in the browser</a></p>
<p>If you didn’t ask for this, ignore this e-mail.</p>
{{ else if eq (print .Data.locale) "ru" }}
<p>Введите этот код в приложении, чтобы подтвердить адрес:</p>
<p style="font-size: 28px; font-weight: 700; letter-spacing: 6px">{{ .Token }}</p>
<p><a href="{{ .ConfirmationURL }}">Или продолжите в браузере</a></p>
<p>Если вы этого не запрашивали, просто удалите письмо.</p>
{{ else }}
<p>Aadressi kinnitamiseks sisesta rakenduses see kood:</p>
<p style="font-size: 28px; font-weight: 700; letter-spacing: 6px">{{ .Token }}</p>
<p><a href="{{ .ConfirmationURL }}">Või jätka brauseris</a></p>
<p>Kui sa seda ei küsinud, jäta kiri tähelepanuta.</p>
{{ end }}
