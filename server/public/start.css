main {
  display: grid;
  align-content: start;
  gap: 32px;
  padding-inline: var(--gutter);
}
.hero {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding: 32px 20px;
  border-radius: 24px;
  background:
    url('pattern.svg') center / 56px,
    linear-gradient(#c63d1e, #a52f14);
  color: #fff;
  text-align: center;
}
.hero h1 {
  font-size: clamp(1rem + 10px, 5vw, 1rem + 28px);
  text-wrap: balance;
}
.hero p {
  margin-block: 12px 20px;
  font-size: clamp(1rem, 2vw, 1.1875rem);
}
.hero .button {
  max-width: 12.5rem;
  background: #fff;
  color: #222;
}
.hero .actions {
  justify-content: center;
}
.hero-logo {
  display: grid;
  place-items: center;
  width: clamp(128px, 26vw, 280px);
  aspect-ratio: 1;
  background: url('star.svg');
}
.hero-logo img {
  width: 52%;
}

.features {
  display: grid;
  gap: 20px;
}
.feature {
  display: flex;
  align-items: center;
  gap: 12px;
}
.feature p {
  color: var(--secondary);
}
.feature .emblem {
  flex: none;
  width: 64px;
  height: 64px;
  margin: 0;
  font-size: 22px;
}
.owner {
  padding: 20px 16px;
  border-radius: 16px;
  background: var(--primary-container);
}
.owner .emblem {
  background: var(--primary);
  color: var(--on-primary);
}
.categories {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(4.75rem, 45%), 1fr));
  gap: 12px;
  margin-top: 12px;
  padding: 0;
  font-size: 0.8125rem;
  line-height: 1.4;
  list-style: none;
  text-align: center;
}
.categories .picture {
  aspect-ratio: 1;
  margin-bottom: 6px;
}

@media (min-width: 760px) {
  main {
    gap: 48px;
  }
  .hero {
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: 48px;
    padding: 56px;
    text-align: start;
  }
  .hero-logo {
    order: 1;
  }
  .hero .actions {
    justify-content: start;
  }
  .features {
    grid-template-columns: repeat(3, 1fr);
  }
  .categories {
    grid-template-columns: repeat(8, 1fr);
    gap: 20px;
  }
}
