<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ spreadsheet.title }}</title>
    <style>
      * { box-sizing: border-box; }
      body {
        display: grid; grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr); height: 100vh;
        margin: 0; background: #f9fbfd; color: #1a1a1e; font: 13px/1.3 Roboto, Arial, sans-serif;
      }
      header { display: flex; gap: 12px; align-items: center; padding: 12px 16px; }
      h1 { margin: 0; font-size: 18px; font-weight: 500; }
      small { color: #5e5e64; font-size: 12px; }
      .badge { margin-left: auto; padding: 4px 12px; border-radius: 12px; font-weight: 600; }
      .badge.live { background: #e3f5ec; color: #16734c; }
      .badge.trashed { background: #fdecec; color: #b83232; }
      main { position: relative; overflow: auto; border-block: 1px solid #c7c9cc; }
      table { width: 0; border-spacing: 0; table-layout: fixed; font-variant-numeric: tabular-nums; }
      th, td {
        height: 26px; padding: 0 6px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis;
        border: solid #e1e3e6; border-width: 0 1px 1px 0; background: white;
      }
      th { border-color: #c7c9cc; background: #f8f9fa; color: #5e5e64; font: 11px Arial, sans-serif; }
      thead { position: sticky; top: 0; z-index: 1; }
      thead tr:last-child > * { border-bottom: 2px solid #c7c9cc; }
      td a { color: #1155cc; }
      tr.selected td { background: #e8f2ff; }
      nav { display: flex; overflow-x: auto; padding-left: 46px; }
      nav a { padding: 12px 16px; color: #444746; font-size: 14px; text-decoration: none; }
      nav a[aria-current] { background: #e3f5ec; color: #16734c; font-weight: 700; }
      figure {
        position: absolute; top: 40px; left: 60px; display: grid; grid-template-rows: auto 1fr auto;
        gap: 12px; width: 760px; height: 410px; margin: 0; padding: 20px;
        border: 1px solid #c7c9cc; background: white;
      }
      figcaption { color: #5e5e64; font-size: 18px; }
      .plot, .legend { display: flex; gap: 20px; justify-content: center; }
      .group { display: grid; flex: 1; grid-template-rows: 1fr auto; gap: 6px; text-align: center; }
      .bars { display: flex; gap: 3px; align-items: end; justify-content: center; }
      .bars span { flex: 1; max-width: 56px; border-radius: 3px 3px 0 0; }
    </style>
  </head>
  <body>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      let renderedHtml = '';

      // The fragment has the form that Google Sheets uses: #gid=123&range=A5
      const readFragment = () => new URLSearchParams(location.hash.slice(1));

      async function renderGrid() {
        const gid = readFragment().get('gid');
        const response = await fetch(gid ? `grid?gid=${encodeURIComponent(gid)}` : 'grid');
        const html = response.ok ? await response.text() : '<header><h1>File not found</h1></header>';
        if (html === renderedHtml) return;
        const { scrollLeft = 0, scrollTop = 0 } = document.querySelector('main') ?? {};
        document.body.innerHTML = renderedHtml = html;
        document.querySelector('main')?.scrollTo(scrollLeft, scrollTop);
        const rowNumber = readFragment().get('range')?.match(/\d+/)?.[0];
        document.getElementById(`row-${rowNumber}`)?.classList.add('selected');
      }

      addEventListener('hashchange', renderGrid);
      setInterval(renderGrid, POLL_INTERVAL_MS);
      await renderGrid();
      document.querySelector('.selected')?.scrollIntoView({ block: 'center' });
    </script>
  </body>
</html>
