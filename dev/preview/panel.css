body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 16px;
  color-scheme: dark;
  background: #26282d;
  color: #e4e6e8;
  font:
    14px/1.5 system-ui,
    sans-serif;
}

iframe {
  width: 390px;
  height: 844px;
  border: 6px solid #000;
  border-radius: 44px;
}

body:has(#small:checked) iframe {
  width: 320px;
  height: 568px;
  border-radius: 12px;
}

aside {
  width: 320px;
}

h1 {
  font-size: 18px;
}

h2 {
  margin: 20px 0 4px;
  font-size: 14px;
}

label,
output {
  display: block;
  margin-bottom: 6px;
}

output {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

#error {
  color: #ff9c9c;
}
