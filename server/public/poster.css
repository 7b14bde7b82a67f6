.toolbar {
  display: grid;
  gap: 12px;
  margin-bottom: 20px;
  text-align: center;
}

/* The poster is measured in percent of the paper's width, so the preview and the print are alike. */
.paper {
  container-type: inline-size;
}
.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  height: 136cqw;
  overflow: hidden;
  border: 0.4cqw solid #c63d1e;
  border-radius: 5cqw;
  background: #fff;
  color: #222;
  line-height: 1.5;
  text-align: center;
  print-color-adjust: exact;
  -webkit-print-color-adjust: exact;
}
.poster header {
  display: grid;
  flex: none;
  place-items: center;
  width: 100%;
  height: 44cqw;
  padding: 2cqw 6cqw 13cqw;
  background:
    url('pattern.svg') center top / 11cqw,
    #c63d1e;
  color: #fff;
}
.poster h1 {
  font-size: clamp(5cqw, 12cqw - var(--name-length) * 0.13cqw, 10cqw);
  line-height: 1.3;
}
.qr-code {
  flex: none;
  width: 54cqw;
  margin-top: -12cqw;
  padding: 1cqw;
  border: 0.6cqw solid #ff7f50;
  border-radius: 5cqw;
  background: #fff;
}
.qr-code svg {
  display: block;
  border-radius: 3cqw;
  shape-rendering: crispEdges;
}
.invitation {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 2.5cqw;
  color: #666;
  font-size: 3.6cqw;
}
.invitation strong {
  display: block;
  color: #222;
  font-size: 6cqw;
}
.invitation [lang='en'] {
  font-size: 3cqw;
}
.invitation [lang='en'] strong {
  font-size: 4.4cqw;
}
.poster footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 2.5cqw;
  width: 100%;
  padding: 2.5cqw;
  background: #fff1ea;
  font-size: 4.4cqw;
  font-weight: 600;
}
.poster footer img {
  width: 8cqw;
}

@page {
  size: A4;
  margin: 10mm;
}
@media print {
  .site-header,
  .site-footer,
  .toolbar {
    display: none;
  }
  body {
    display: block;
    min-height: 0;
  }
  /* At this width the poster also fits on US Letter, and inside the margins that iOS adds. */
  main.narrow {
    max-width: 180mm;
    padding: 0;
  }
}
