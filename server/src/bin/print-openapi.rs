//! Prints the OpenAPI document that is committed as `openapi.json`.

fn main() -> anyhow::Result<()> {
    println!("{}", ovalis_server::api::build_openapi().to_pretty_json()?);
    Ok(())
}
