main {
  padding-top: 16px;
}
h1 {
  font-size: 24px;
  line-height: 1.3;
  letter-spacing: 0;
}
a {
  color: inherit;
  text-decoration: none;
}
.button {
  padding: 12px 24px;
  border-radius: 24px;
  background: var(--elevated);
  font-weight: 600;
  text-align: center;
}
.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
.banner {
  display: grid;
  gap: 8px;
  justify-items: start;
  padding: 24px 20px;
  border-radius: 24px;
  color: #ffffff;
  background:
    repeating-radial-gradient(circle at 100% 100%, #ffffff0d 0 14px, transparent 15px 38px),
    linear-gradient(135deg, #0b7a6e, #07393c);
}
.banner .button {
  margin-top: 8px;
  background: #ffffff;
  color: #17191c;
}
.products {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.products .card {
  grid-template-rows: auto 1fr auto;
  gap: 6px;
  padding: 10px;
  font-size: 14px;
}
.price {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
  font-size: 20px;
}
.artwork {
  --tint: var(--primary);
  padding: 9% 22%;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tint) 13%, var(--surface));
}
.artwork svg {
  display: block;
  fill: color-mix(in srgb, var(--tint) 28%, var(--surface));
  stroke: var(--tint);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.artwork path {
  fill: none;
}
.products .card:nth-child(4n + 2) .artwork {
  --tint: light-dark(#2a55b5, #8fb2ff);
}
.products .card:nth-child(4n + 3) .artwork {
  --tint: light-dark(#7a3c9e, #d2a3f0);
}
.products .card:nth-child(4n) .artwork {
  --tint: light-dark(#8f5200, #f2b660);
}
