{{define "lessonCount"}}{{.LessonCount}} {{if eq .LessonCount 1}}lesson{{else}}lessons{{end}}{{end -}}
{{define "price"}}UGX&nbsp;{{formatNumber .PriceUgx}}{{end -}}
<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta property="og:site_name" content="Ensigo">
{{- with .Course}}
<title>{{.Title}} · Ensigo</title>
<meta property="og:type" content="website">
<meta property="og:title" content="{{.Title}}">
<meta property="og:description" content="A video course by {{.Instructor.Name}} · {{template "lessonCount" .}} · {{template "price" .}}">
<meta property="og:image" content="{{$.ThumbnailURL}}">
<meta property="og:url" content="{{$.PageURL}}">
{{- else}}
<title>Course not available · Ensigo</title>
{{- end}}
<style>
  :root {
    --background: #f5f4f1; --surface: #fff; --outline: #e2e1dc; --text: #1c1c1a; --muted: #66665f;
    --primary: #1b7340; --on-primary: #fff; --primary-container: #ddf3e4;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #131412; --surface: #1e201d; --outline: #30322e; --text: #f2f2ee; --muted: #a5a69e;
      --primary: #6fd08f; --on-primary: #0c2614; --primary-container: #173523;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: flex; flex-direction: column; min-height: 100vh; max-width: 30rem; margin: auto;
    background: var(--background); color: var(--text); font: 15px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { padding: 16px; color: var(--primary); font-size: 22px; font-weight: 700; }
  main { flex: 1; padding: 0 16px 16px; }
  main > * + * { margin-top: 12px; }
  img { display: block; width: 100%; aspect-ratio: 16 / 9; border-radius: 16px; object-fit: cover; background: var(--outline); }
  h1 { font-size: 22px; line-height: 1.25; }
  h2 { font-size: 17px; }
  .muted { color: var(--muted); font-size: 13px; font-weight: 400; }
  .description { white-space: pre-line; }
  .card { padding: 12px 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); }
  ul { padding: 0; list-style: none; }
  li { display: flex; gap: 12px; justify-content: space-between; align-items: baseline; padding-top: 8px; }
  li .muted { flex: none; }
  li .preview { padding: 2px 8px; border-radius: 8px; background: var(--primary-container); color: var(--primary); font-weight: 600; }
  footer { position: sticky; bottom: 0; padding: 12px 16px; border-top: 1px solid var(--outline); background: var(--surface); }
  footer:empty { display: none; }
  footer a { display: block; padding: 15px; border-radius: 14px; color: var(--primary); font-weight: 600; text-align: center; text-decoration: none; }
  footer a.primary { background: var(--primary); color: var(--on-primary); }
  footer a:active { opacity: 0.8; }
</style>
</head>
<body>
<header>Ensigo</header>
<main>
{{- with .Course}}
  <img src="{{$.ThumbnailURL}}" alt="">
  <h1>{{.Title}}</h1>
  <p class="muted">
    {{template "lessonCount" .}} · {{formatMinutes .DurationSec}} min
    {{- if eq .SpokenLanguage "en"}} · In English{{else if eq .SpokenLanguage "lg"}} · In Luganda{{end}}
    {{- if .RatingCount}} · ★ {{printf "%.1f" .GetAverageRating}} ({{.RatingCount}}){{end}}
  </p>
  <h2>{{template "price" .}} <span class="muted">Pay once with MTN or Airtel</span></h2>
  <section class="card">
    <h2>{{.Instructor.Name}}</h2>
    <p class="muted">
      {{- with .Instructor.YearsFarming}}{{.}} {{if eq . 1}}year{{else}}years{{end}} farming · {{end}}
      {{- with .Instructor.District}}{{.}} · {{end}}Answers questions within 48 hours</p>
  </section>
  <p class="description">{{.Description}}</p>
  {{- range .Modules}}
  <section class="card">
    <h2>{{.Title}}</h2>
    <ul>
      {{- range .Lessons}}
      <li>{{.Title}} {{if and .IsPreview (not .BlockedReason)}}<span class="muted preview">Free preview</span>{{else}}<span class="muted">{{formatMinutes .DurationSec}} min</span>{{end}}</li>
      {{- end}}
    </ul>
  </section>
  {{- end}}
{{- else}}
  <h1>This course is not available</h1>
  <p>If you bought it, it is still in My Library. Find other courses by practising farmers in the Ensigo app.</p>
{{- end}}
</main>
<footer>
{{- with .AppLink}}<a class="primary" href="{{.}}">Open in Ensigo</a>{{end}}
{{- with .DownloadURL}}<a href="{{.}}">No app yet? Download Ensigo</a>{{end -}}
</footer>
</body>
</html>
