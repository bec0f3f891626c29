create type shop.locale as enum ('et', 'en', 'ru');

-- Text that staff write in the shop's three languages: {"et": …, "en": …, "ru": …}, at least one of them.
create domain shop.localised as jsonb check (
  jsonb_typeof(value) = 'object'
  and value <> '{}'
  and value - array['et', 'en', 'ru'] = '{}'
  and not value @? 'strict $.* ? (@.type() != "string" || @ == "")'
);

-- Lower-case words without accents or punctuation. ё becomes е, but й is a letter of its own.
create function shop.fold(original text) returns text
language plpgsql immutable strict parallel safe set search_path = '' as $$
declare
  folded text collate pg_c_utf8 := lower(original collate pg_c_utf8);
begin
  -- Most text is plain English or Russian with no apostrophe, and skips the slow steps.
  if folded ~ '[^ -&(-_a-~а-я]' then
    folded := replace(lower(normalize(original, nfkd) collate pg_c_utf8), U&'и\0306', 'й');
    folded := translate(folded, 'øłđı''’‘ʼ`', 'oldi');
    folded := replace(replace(replace(folded, 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe');
    folded := regexp_replace(folded, '[\u0300-\u036f\u00ad]', '', 'g');
  end if;
  -- Each match has a cost, so a single space is not matched.
  return btrim(regexp_replace(folded, '[^[:alnum:]]{2,}|[^[:alnum:] ]', ' ', 'g'));
end
$$;

grant execute on function shop.fold to shop_catalogue, anon, authenticated;

-- Length as a person counts it: an accented letter, a flag or a family of emoji is one character.
-- The app counts with the same two patterns (packages/domain/src/characters.ts).
create function shop.character_count(original text) returns integer
language sql immutable strict parallel safe set search_path = ''
return char_length(regexp_replace(
  regexp_replace(original, '\r\n|[\U0001f1e6-\U0001f1ff]{2}', ' ', 'g'),
  '\u200d[\u2190-\u2bff\U0001f000-\U0001faff]|['
    '\u0300-\u036f\u0483-\u0489\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670'
    '\u0900-\u0903\u093a-\u093c\u093e-\u094f\u0951-\u0957\u0962\u0963\u0e31\u0e33-\u0e3a\u0e47-\u0e4e\u1160-\u11ff'
    '\u1ab0-\u1aff\u1dc0-\u1dff\u200c\u200d\u20d0-\u20ff\u3099\u309a\ufe00-\ufe0f\ufe20-\ufe2f'
    '\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f\U000e0100-\U000e01ef]',
  '', 'g'
));

grant execute on function shop.character_count to anon, authenticated;

create function shop.uuid_or_null(candidate text) returns uuid
language plpgsql stable parallel safe set search_path = '' as $$
begin
  return case when pg_input_is_valid(candidate, 'uuid') then candidate::uuid end;
end
$$;
