-- It comes with PostgreSQL, and a database's owner may install it.
create extension if not exists pg_trgm;

-- Searches ignore case and accents.
create function plain_text(text text) returns text language sql immutable
return lower(regexp_replace(normalize(text, nfd), '[\u0300-\u036f]', '', 'g'));

-- Óscar sorts among the Os, whatever the database's own locale.
create collation alphabetical (provider = icu, locale = 'es');
