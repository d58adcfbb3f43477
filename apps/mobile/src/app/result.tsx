import { Redirect } from "expo-router";
import { useEffect } from "react";

import { MatchResult } from "@/components/result/MatchResult";
import { NotIdentified } from "@/components/result/NotIdentified";
import { useAppStore } from "@/hooks/use-stores";

export default function ResultScreen() {
  const { status, selection, endScan } = useAppStore("scan", (state) => state);

  // Every way out of Result unmounts it, and the photo must not outlive it.
  useEffect(() => endScan, [endScan]);

  if (status !== "finished") return <Redirect href="/" />;
  return selection ? <MatchResult selection={selection} /> : <NotIdentified />;
}
