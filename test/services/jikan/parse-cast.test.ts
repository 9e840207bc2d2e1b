import { parseCast } from "@/services/jikan/parse-cast";

const PORTRAIT_URL = "https://images.test/fern.jpg";

function buildCharacterRecord({
  malId = 1,
  name = "Fern",
  imageUrl = PORTRAIT_URL,
  ...overrides
} = {}) {
  return {
    character: { mal_id: malId, name, images: { jpg: { image_url: imageUrl } } },
    role: "Main",
    favorites: 0,
    voice_actors: [
      { language: "English", person: { name: "Harris, Jill" } },
      { language: "Japanese", person: { name: "Ichinose, Kana" } },
    ],
    ...overrides,
  };
}

test("keeps only the displayed fields, with the Japanese voice actor", () => {
  const cast = parseCast({ data: [buildCharacterRecord()] });

  expect(cast).toEqual([
    {
      characterId: 1,
      name: "Fern",
      imageUrl: PORTRAIT_URL,
      role: "Main",
      voiceActor: "Ichinose Kana",
    },
  ]);
});

test("maps a missing Japanese voice actor to null", () => {
  const voiceActors = [{ language: "English", person: { name: "Harris, Jill" } }];

  const cast = parseCast({ data: [buildCharacterRecord({ voice_actors: voiceActors })] });

  expect(cast[0].voiceActor).toBeNull();
});

test.each([
  ["Spiegel, Spike", "Spiegel Spike"],
  ["Monkey D., Luffy", "Monkey D. Luffy"],
  ["Anne&#039;s Father", "Anne's Father"],
])("maps the name %j to %j", (name, expectedName) => {
  const cast = parseCast({ data: [buildCharacterRecord({ name })] });

  expect(cast[0].name).toBe(expectedName);
});

test("treats the placeholder portrait as no image", () => {
  const record = buildCharacterRecord({ imageUrl: "https://images.test/questionmark_23.gif?s=1" });

  expect(parseCast({ data: [record] })[0].imageUrl).toBeNull();
});

test("orders main characters first, then by favorites", () => {
  const data = [
    buildCharacterRecord({ malId: 1, role: "Supporting", favorites: 900 }),
    buildCharacterRecord({ malId: 2, role: "Main", favorites: 5 }),
    buildCharacterRecord({ malId: 3, role: "Main", favorites: 50 }),
  ];

  const cast = parseCast({ data });

  expect(cast.map((member) => member.characterId)).toEqual([3, 2, 1]);
});

test.each([
  ["malformed", { character: null }],
  ["repeated", buildCharacterRecord()],
])("drops a %s record", (_description, record) => {
  expect(parseCast({ data: [buildCharacterRecord(), record] })).toHaveLength(1);
});
